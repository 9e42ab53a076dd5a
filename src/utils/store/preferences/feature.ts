export { preferencesFeature } from './syncPreferences';
