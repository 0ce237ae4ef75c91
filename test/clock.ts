import { setAppState } from './appState';

/** Runs each test of the calling file on fake timers that start at `instant`. */
export function installFakeClock(instant: string) {
  beforeEach(() => jest.useFakeTimers({ now: new Date(instant) }));
  afterEach(() => jest.useRealTimers());
}

/** Moves the clock without running any timer, as in the background, and resumes the app. */
export function resumeAppAt(instant: string) {
  jest.setSystemTime(new Date(instant));
  return setAppState('active');
}
