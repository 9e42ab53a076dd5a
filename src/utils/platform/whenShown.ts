import { AppState } from 'react-native';

/**
 * Resolves once the reader can see the app. iOS mounts the whole app to run a background task, and
 * that must not count as a visit to the feed.
 */
export function whenShown(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
