import { AppState } from 'react-native';

/** Calls back each time the app returns from the background, until the result is called. */
export function onForeground(callback: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  return () => subscription.remove();
}
