import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { startSession } from '@/stores/session';
import {
  createErrorBody,
  createPage,
  getRequests,
  matchPath,
  mockApi,
  setOffline,
} from '../../test/api';
import { createSession } from '../../test/factories/accounts';
import { createFavorite } from '../../test/factories/favorites';
import { createVenueSummary } from '../../test/factories/venues';
import { renderApp } from '../../test/render';
import { pressButton } from '../../test/userActions';

const venue = createVenueSummary();
const PATH = `/me/favorites/${venue.id}`;
const findCard = () => screen.findByRole('button', { name: /History Museum/ });

async function renderFavorites({ isAvailable = true, removalStatus = 204 } = {}) {
  let favorites = [createFavorite(venue, { isAvailable })];
  mockApi.onGet(matchPath('/me/favorites')).reply(() => [200, createPage(favorites)]);
  mockApi.onDelete(matchPath(PATH)).reply(() => {
    if (removalStatus === 204) favorites = [];
    return [removalStatus];
  });
  startSession(createSession());
  await renderApp('Tabs', { screen: 'Favorites' });
}

async function runRemoveAction() {
  fireEvent(await findCard(), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens sign-up for a guest who chooses Create account', async () => {
  await renderApp('Tabs', { screen: 'Favorites' });

  await pressButton('Create account');

  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

it('removes a favorite through the accessibility action', async () => {
  await renderFavorites();

  await runRemoveAction();

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

it('removes a favorite through its long-press menu', async () => {
  await renderFavorites();

  await userEvent.longPress(await findCard());
  await pressButton('Remove from favorites');

  await waitFor(() => expect(getRequests('delete', PATH)).toHaveLength(1));
});

it('keeps a favorite whose removal fails', async () => {
  await renderFavorites({ removalStatus: 500 });

  await runRemoveAction();

  await screen.findByText('Something went wrong. Please try again.');
  expect(await findCard()).toBeOnTheScreen();
});

it('keeps a favorite offline and says that its removal needs a connection', async () => {
  await renderFavorites();
  await findCard();
  setOffline(true);

  await runRemoveAction();

  await screen.findByText('Needs connection');
  expect(await findCard()).toBeOnTheScreen();
});

it('offers no Undo for a venue that is no longer available', async () => {
  await renderFavorites({ isAvailable: false });

  await runRemoveAction();

  await screen.findByText('Removed from favorites');
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  mockApi.onGet(matchPath('/me/favorites')).replyOnce(500, createErrorBody('internal_error'));
  await renderFavorites();

  await pressButton('Retry');

  expect(await screen.findByText('1 saved place')).toBeOnTheScreen();
});
