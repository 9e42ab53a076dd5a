import { registerRootComponent } from 'expo';
import { App } from './App';
import { deliverMessage } from './src/utils/notifications/deliverMessage';
import { realSurroundings } from './src/utils/platform/device';
import { defineBackgroundTask } from './src/utils/platform/pushChannel';

defineBackgroundTask(() => deliverMessage(realSurroundings()));
registerRootComponent(App);
