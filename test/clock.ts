import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Runs each test of the calling file on fake timers that start at `instant`. */
export function installFakeClock(instant: string) {
  beforeEach(() => jest.useFakeTimers({ now: new Date(instant) }));
  afterEach(() => jest.useRealTimers());
}

/** Moves the clock without running any timer, as in the background, and resumes the app. */
export function resumeAppAt(instant: string) {
  jest.setSystemTime(new Date(instant));
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([type, listener]) => type === 'change' && listener('active')));
}
