import { getReconnectDelayMs } from './changeSocket';

it.each([
  [0, 0, 500],
  [0, 1, 1000],
  [3, 0.5, 6000],
  [2000, 0, 15_000],
  [2000, 1, 30_000],
])('after %i failures with a random value of %d waits %i ms', (failureCount, random, expected) => {
  expect(getReconnectDelayMs(failureCount, random)).toBe(expected);
});
