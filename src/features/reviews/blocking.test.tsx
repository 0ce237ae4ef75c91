import { screen, waitFor } from '@testing-library/react-native';
import { startSession } from '@/stores/session';
import { createErrorBody, createPage, matchPath, mockApi, setOffline } from '../../../test/api';
import { createSession } from '../../../test/factories/accounts';
import { createReview } from '../../../test/factories/reviews';
import { renderWithProviders } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { BlockedAuthorsSection } from './BlockedAuthorsSection';
import { ReviewList } from './ReviewList';

beforeEach(() => {
  jest.useFakeTimers();
  startSession(createSession());
});
afterEach(() => jest.useRealTimers());

it('hides a blocked author at a venue whose reviews were cached before', async () => {
  mockApi.onGet(matchPath('/venues/v[12]/reviews')).reply(200, createPage([createReview()]));
  mockApi.onPut(matchPath('/me/blocks/.+')).reply(204);
  const { adapters, unmount } = await renderWithProviders(<ReviewList venueId="v1" />);
  await waitFor(() =>
    expect(adapters.fileStore.files.has('offline/files/reviews-v1.json')).toBe(true),
  );
  unmount();
  const secondVisit = await renderWithProviders(<ReviewList venueId="v2" />, { adapters });
  await pressButton('More actions: Daniyar');
  await pressButton('Block author');
  await pressButton('Block');
  await screen.findByText('Daniyar is blocked');
  secondVisit.unmount();
  setOffline(true);

  await renderWithProviders(<ReviewList venueId="v1" />, { adapters });

  await screen.findByText('Not saved on this phone');
  expect(screen.queryByText('Daniyar')).not.toBeOnTheScreen();
});

it('lists the blocked authors on Retry after a failure', async () => {
  const onBlocks = () => mockApi.onGet(matchPath('/me/blocks'));
  onBlocks().replyOnce(500, createErrorBody('internal_error'));
  onBlocks().replyOnce(200, createPage([{ userId: 'a1b2', displayName: 'Taxi 24' }]));
  await renderWithProviders(<BlockedAuthorsSection />);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Unblock: Taxi 24' })).toBeOnTheScreen();
});
