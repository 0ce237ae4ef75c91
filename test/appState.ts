import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to the foreground or the background. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

export function resetAppState() {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
}
