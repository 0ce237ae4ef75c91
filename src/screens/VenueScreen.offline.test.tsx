import { screen } from '@testing-library/react-native';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';
import { setOffline } from '../../test/api';
import { createPlan } from '../../test/factories/downloads';
import { createTestStorage, mockEntryLists } from '../../test/offlineStorage';
import { renderApp } from '../../test/render';

async function renderDownloadedVenueOffline() {
  mockEntryLists();
  const adapters = createMemoryAdapters();
  await createTestStorage({}, adapters.fileStore).downloads.start(createPlan(['a']));
  setOffline(true);
  await renderApp('Venue', { venueId: 'v1' }, { adapters });
}

it('shows a downloaded venue that was never viewed', async () => {
  await renderDownloadedVenueOffline();

  expect(await screen.findByText('Ala-Too Square')).toBeOnTheScreen();
});

it('disables Write review while offline', async () => {
  await renderDownloadedVenueOffline();

  expect(await screen.findByRole('button', { name: 'Write review' })).toBeDisabled();
});
