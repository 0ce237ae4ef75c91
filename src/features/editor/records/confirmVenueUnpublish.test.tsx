import { act, screen } from '@testing-library/react-native';
import { createText } from '../../../../test/factories/venues';
import { renderWithProviders } from '../../../../test/render';
import { confirmVenueUnpublish } from './confirmVenueUnpublish';

async function showWarning(eventCount: number) {
  const events = Array.from({ length: eventCount }, (_, index) => ({
    id: `e${index}`,
    title: createText('Swan Lake'),
    startsAt: '2040-01-16T12:00:00Z',
  }));
  await renderWithProviders(null);
  act(() => void confirmVenueUnpublish(events));
}

it('lists all of three events', async () => {
  await showWarning(3);

  expect(screen.getAllByText('Swan Lake')).toHaveLength(3);
});

it('lists two of eight events and counts the rest', async () => {
  await showWarning(8);

  expect(screen.getAllByText('Swan Lake')).toHaveLength(2);
  expect(screen.getByText('And 6 more')).toBeOnTheScreen();
});
