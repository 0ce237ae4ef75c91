import { act, screen, waitFor } from '@testing-library/react-native';
import { startSession } from '@/stores/session';
import {
  createErrorBody,
  createPage,
  getRequests,
  matchPath,
  mockApi,
  setOffline,
} from '../../../test/api';
import { createSession } from '../../../test/factories/accounts';
import { createFavorite } from '../../../test/factories/favorites';
import { createVenueSummary } from '../../../test/factories/venues';
import { renderWithProviders } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { FavoriteButton } from './FavoriteButton';

const venue = createVenueSummary();
const PATH = `/me/favorites/${venue.id}`;
const mockList = () => mockApi.onGet(matchPath('/me/favorites'));
const findFilledHeart = () => screen.findByRole('button', { name: 'Remove from favorites' });

/** Returns a response that the mocked API sends only once `send` is called. */
function createHeldResponse() {
  let resolve: (response: [number, unknown]) => void;
  const promise = new Promise<[number, unknown]>(resolvePromise => (resolve = resolvePromise));
  return {
    get: () => promise,
    send: (status: number, body?: unknown) => act(async () => resolve([status, body])),
  };
}

function renderButton() {
  startSession(createSession());
  return renderWithProviders(<FavoriteButton venue={venue} />);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('fills the heart before the server answers', async () => {
  mockList().reply(200, createPage([]));
  mockApi.onPut(matchPath(PATH)).reply(createHeldResponse().get);
  await renderButton();

  await pressButton('Add to favorites');

  expect(await findFilledHeart()).toBeOnTheScreen();
});

it('rolls back and says why when the server refuses', async () => {
  const response = createHeldResponse();
  mockList().reply(200, createPage([]));
  mockApi.onPut(matchPath(PATH)).reply(response.get);
  await renderButton();
  await pressButton('Add to favorites');
  await findFilledHeart();

  await response.send(500, createErrorBody('internal_error'));

  expect(await screen.findByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('sends a second tap only after the first is answered', async () => {
  const response = createHeldResponse();
  mockList().reply(200, createPage([]));
  mockApi.onPut(matchPath(PATH)).reply(response.get);
  mockApi.onDelete(matchPath(PATH)).reply(204);
  await renderButton();

  await pressButton('Add to favorites');
  await pressButton('Remove from favorites');
  expect(getRequests('delete', PATH)).toHaveLength(0);
  await response.send(204);

  await waitFor(() => expect(getRequests('delete', PATH)).toHaveLength(1));
});

it('ignores a list response that was requested before the tap', async () => {
  const staleResponse = createHeldResponse();
  mockList().replyOnce(staleResponse.get);
  mockList().reply(200, createPage([createFavorite(venue)]));
  mockApi.onPut(matchPath(PATH)).reply(204);
  await renderButton();

  await pressButton('Add to favorites');
  await waitFor(() => expect(getRequests('get', '/me/favorites')).toHaveLength(2));
  await staleResponse.send(200, createPage([]));

  expect(await findFilledHeart()).toBeOnTheScreen();
});

it('recognizes a favorite on a later page', async () => {
  mockList().replyOnce(200, createPage([createFavorite(createVenueSummary())], 'next'));
  mockList().replyOnce(200, createPage([createFavorite(venue)]));

  await renderButton();

  expect(await findFilledHeart()).toBeOnTheScreen();
});

it('says that it needs a connection while offline', async () => {
  mockList().reply(200, createPage([]));
  await renderButton();
  setOffline(true);

  await pressButton('Add to favorites');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(getRequests('put', PATH)).toEqual([]);
});
