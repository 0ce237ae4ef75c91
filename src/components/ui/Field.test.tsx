import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldError } from './Field';

it.each([
  ['ios', [['Enter a name', { queue: true }]]],
  ['android', []],
])('announces an error only where there is no live region (%s)', (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();

  render(<FieldError message="Enter a name" />);

  expect(announce.mock.calls).toEqual(expectedCalls);
});
