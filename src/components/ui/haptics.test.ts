import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { playSelectionHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it("plays a selection on Android through the system's touch feedback", () => {
  playSelectionHaptic();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
  expect(selectionAsync).not.toHaveBeenCalled();
});
