import { formatCountdown, getResendDelaySeconds } from './sentCode';

const sentCode = { email: 'aigerim@example.org', resendAtMs: 60_000 };

it.each([
  ['aigerim@example.org', 0, 60],
  ['AIGERIM@example.org', 18_500, 42],
  ['aigerim@example.org', 90_000, 0],
  ['bakyt@example.org', 0, 0],
])('delays a code for %s at %i ms by %i s', (email, nowMs, expected) => {
  expect(getResendDelaySeconds(sentCode, email, nowMs)).toBe(expected);
});

it.each([
  [60, '1:00'],
  [7, '0:07'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
