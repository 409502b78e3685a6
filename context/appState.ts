import { AppState, type AppStateStatus } from 'react-native';

function onAppState(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

/** Timers stop in the background, so anything that depends on time also listens here. */
export function onForeground(listener: () => void): () => void {
  return onAppState('active', listener);
}

/** The system can kill the app at any time after this event. */
export function onBackground(listener: () => void): () => void {
  return onAppState('background', listener);
}
