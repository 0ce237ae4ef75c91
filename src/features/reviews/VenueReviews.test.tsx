import { act, screen, waitFor } from '@testing-library/react-native';
import type { Review } from '@/api/generated/types.gen';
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
import { createOwnReview, createReview } from '../../../test/factories/reviews';
import { createVenue } from '../../../test/factories/venues';
import { renderApp } from '../../../test/render';
import { REVIEWS_PATH, VENUE_ID } from '../../../test/reviewEditor';
import { pressButton, pressControl } from '../../../test/userActions';

const venue = createVenue({
  id: VENUE_ID,
  ratingAvg: 4.3,
  reviewCount: 4,
  ratingCounts: [0, 0, 0, 3, 1],
});
const mockReviews = () => mockApi.onGet(matchPath(REVIEWS_PATH));

async function renderReviews(reviews: Review[]) {
  mockReviews().reply(200, createPage(reviews));
  await renderApp('Venue', { venueId: VENUE_ID });
  await screen.findAllByRole('button', { name: /^More actions/ });
}

beforeEach(() => {
  mockApi.onGet(matchPath(`/venues/${VENUE_ID}`)).reply(200, venue);
});

it('shows the number of reviews for each rating', async () => {
  await renderReviews([createReview()]);

  expect(screen.getByRole('img', { name: '4 stars: 3 reviews' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '5 stars: 1 review' })).toBeOnTheScreen();
});

it('shows the first three reviews and links to all', async () => {
  await renderReviews(['A', 'B', 'C', 'D'].map(text => createReview({ text })));
  expect(screen.queryByText('D')).not.toBeOnTheScreen();

  await pressButton('All reviews · 4');

  expect(await screen.findByText('D')).toBeOnTheScreen();
});

it('loads the next page of the full list with its cursor', async () => {
  mockReviews().replyOnce(200, createPage([createReview()], 'cursor-2'));
  mockReviews().replyOnce(200, createPage([createReview({ text: 'On page two' })]));

  await renderApp('VenueReviews', { venueId: VENUE_ID });

  await screen.findByText('On page two');
  expect(getRequests('get', REVIEWS_PATH).map(({ query }) => query)).toEqual([
    {},
    { cursor: 'cursor-2' },
  ]);
});

it('says why Show more failed in the full list', async () => {
  mockReviews().replyOnce(200, createPage([createReview()], 'cursor-2'));
  mockReviews().reply(429, createErrorBody('rate_limited'));
  await renderApp('VenueReviews', { venueId: VENUE_ID });
  await waitFor(() => expect(getRequests('get', REVIEWS_PATH)).toHaveLength(2));

  await pressButton('Show more');

  expect(await screen.findByText('Too many attempts. Try again later.')).toBeOnTheScreen();
});

it('offers a retry when the reviews fail to load', async () => {
  mockApi.onGet(matchPath('/events')).reply(200, createPage([]));
  mockReviews().replyOnce(500, createErrorBody('internal_error'));
  mockReviews().reply(200, createPage([createReview()]));
  await renderApp('Venue', { venueId: VENUE_ID });

  await pressButton('Retry');

  expect(await screen.findByText('Worth a whole afternoon.')).toBeOnTheScreen();
});

it('says that reviews need a connection when none are stored', async () => {
  mockReviews().networkError();
  await renderApp('Venue', { venueId: VENUE_ID });
  await screen.findByRole('heading', { name: 'Reviews' });

  setOffline(true);

  expect(await screen.findByText('Reviews will load once you are back online.')).toBeOnTheScreen();
});

it('opens the viewer at the pressed photo', async () => {
  await renderReviews([createReview({ photoKeys: ['a', 'b'] })]);

  await pressButton('Photo 2 of 2');

  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('opens sign-in when a guest presses Write review', async () => {
  await renderReviews([createReview()]);

  await pressButton('Write review');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

it('disables Write review while offline and says why', async () => {
  await renderReviews([createReview()]);
  setOffline(true);

  await pressButton('Write review');

  expect(screen.getByRole('button', { name: 'Write review' })).toBeDisabled();
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('does not offer to block an author who signs in to block themselves', async () => {
  await renderReviews([createOwnReview()]);
  await pressButton('More actions: Aigerim');
  await pressButton('Block author');
  await screen.findByText('Sign in to report a review or block its author.');

  act(() => startSession(createSession()));

  expect(await screen.findByText('This is your own review')).toBeOnTheScreen();
  expect(screen.queryByText('Block this author?')).not.toBeOnTheScreen();
});

describe('signed in', () => {
  beforeEach(() => startSession(createSession()));

  it('sends a report with the chosen reason', async () => {
    mockApi.onPost(matchPath('/reviews/r1/reports')).reply(201);
    await renderReviews([createReview({ id: 'r1' })]);

    await pressButton('More actions: Daniyar');
    await pressButton('Report');
    await pressControl('radio', /^Offensive/);
    await pressButton('Send report');

    await screen.findByText('Thank you. Report sent.');
    expect(getRequests('post', '/reviews/r1/reports')[0]?.body).toEqual({ reason: 'offensive' });
  });

  it('offers Edit and not Report on the user’s own review', async () => {
    await renderReviews([createOwnReview()]);

    await pressButton('More actions: Aigerim');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report' })).not.toBeOnTheScreen();
  });

  it('shows a failed deletion', async () => {
    mockApi.onDelete(matchPath('/reviews/r1')).reply(500, createErrorBody('internal_error'));
    await renderReviews([createOwnReview({ id: 'r1' })]);

    await pressButton('More actions: Aigerim');
    await pressButton('Delete');
    await pressButton('Delete review');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});
