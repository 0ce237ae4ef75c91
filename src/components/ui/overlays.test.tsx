import { act, fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { Modal, Platform } from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { requestConfirmation, showMenu } from './overlays';
import { showToast } from './toast';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (buttonName, expectedAnswer) => {
  await renderWithProviders(null);
  let answer;
  act(() => {
    answer = requestConfirmation({ icon: Trash, title: 'Delete it?', confirmLabel: 'Delete' });
  });

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  await expect(answer).resolves.toBe(expectedAnswer);
});

it('shows a confirmation on iOS without a Modal, which another Modal would block', async () => {
  await renderWithProviders(null);
  jest.replaceProperty(Platform, 'OS', 'ios');

  act(() => void requestConfirmation({ icon: Trash, title: 'Delete it?', confirmLabel: 'Delete' }));

  expect(screen.getByRole('heading', { name: 'Delete it?' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('runs the chosen menu action', async () => {
  const onPress = jest.fn();
  await renderWithProviders(null);
  act(() => showMenu({ title: 'Review', actions: [{ label: 'Delete', icon: Trash, onPress }] }));

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('runs the action of a toast', async () => {
  const onPress = jest.fn();
  await renderWithProviders(null);
  act(() => showToast('Removed', { action: { label: 'Undo', onPress } }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
