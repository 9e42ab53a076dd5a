import { registerRootComponent } from 'expo';
import { App } from './App';
import { createSend } from './src/utils/api/send';
import { defineBackgroundTask } from './src/utils/platform/defineBackgroundTask';

defineBackgroundTask(createSend());
registerRootComponent(App);
