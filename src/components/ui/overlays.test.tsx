import { act, fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { renderWithProviders } from '../../../test/render';
import { requestConfirmation, showMenu } from './overlays';
import { showToast } from './toast';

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
