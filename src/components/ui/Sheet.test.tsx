import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { showToast } from './toast';

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Filters">
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

it('hides the screen behind it from screen readers', async () => {
  await renderWithProviders(<SheetOpener />);

  await pressButton('Open');

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('hides an earlier toast when it opens', async () => {
  await renderWithProviders(<SheetOpener />);
  act(() => showToast('Saved'));
  await screen.findByText('Saved');

  await pressButton('Open');

  expect(screen.queryByText('Saved')).toBeNull();
});

it('returns the screen to screen readers when it closes', async () => {
  await renderWithProviders(<SheetOpener />);
  await pressButton('Open');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
