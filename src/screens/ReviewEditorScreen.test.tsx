import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody, getRequests, matchPath, mockApi, setOffline } from '../../test/api';
import { createOwnReview } from '../../test/factories/reviews';
import { renderApp } from '../../test/render';
import {
  fillReview,
  findTextField,
  mockCreation,
  mockOwnReviews,
  openEditor,
  REVIEWS_PATH,
  TYPED_TEXT,
  VENUE_ID,
} from '../../test/reviewEditor';
import { fillField, pressButton } from '../../test/userActions';

const existingReview = createOwnReview({ id: 'r1', venueId: VENUE_ID, photoKeys: ['old-key'] });
const mockUpdate = () => mockApi.onPut(matchPath('/reviews/r1'));

it('asks a guest to sign in', async () => {
  await renderApp('ReviewEditor', { venueId: VENUE_ID });

  expect(await screen.findByText('Reviews need an account')).toBeOnTheScreen();
});

describe('a new review', () => {
  beforeEach(async () => {
    mockOwnReviews();
    await openEditor();
  });

  it('is sent with trimmed text, and the editor closes', async () => {
    mockCreation().reply(201);
    await fillReview('  The nomad hall is a marvel.\n');

    await pressButton('Submit');

    await waitFor(() => expect(screen.queryByText('Your review')).not.toBeOnTheScreen());
    expect(getRequests('post', REVIEWS_PATH).map(request => request.body)).toEqual([
      { rating: 5, text: 'The nomad hall is a marvel.', photoKeys: [] },
    ]);
  });

  it('requires a rating', async () => {
    await fillField('Your impressions', TYPED_TEXT);

    await pressButton('Submit');

    expect(await screen.findByText('Choose a rating')).toBeOnTheScreen();
    expect(getRequests('post', REVIEWS_PATH)).toEqual([]);
  });

  it('counts five emoji as 5 characters, which is too short', async () => {
    await fillReview('😀😀😀😀😀');

    await pressButton('Submit');

    expect(await screen.findByText('At least 10 characters')).toBeOnTheScreen();
    expect(screen.getByText('5 / 2000')).toBeOnTheScreen();
  });

  it('keeps its text when the server refuses it', async () => {
    mockCreation().reply(403, createErrorBody('account_suspended'));
    await fillReview();

    await pressButton('Submit');

    expect(await screen.findByText('The editors have suspended your reviews')).toBeOnTheScreen();
    expect(await findTextField()).toHaveDisplayValue(TYPED_TEXT);
  });

  it('needs a connection', async () => {
    await fillReview();
    setOffline(true);

    await pressButton('Submit');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('an existing review', () => {
  it('is updated with its photos kept', async () => {
    mockOwnReviews([existingReview]);
    mockUpdate().reply(200);
    await openEditor();
    await fillReview();

    await pressButton('Save');

    await screen.findByText('Review saved');
    expect(getRequests('put', '/reviews/r1')[0]?.body).toEqual({
      rating: 5,
      text: TYPED_TEXT,
      photoKeys: ['old-key'],
    });
  });

  it('is created again when another device has deleted it', async () => {
    mockOwnReviews([existingReview]);
    mockUpdate().reply(404, createErrorBody('not_found'));
    mockCreation().reply(201);
    await openEditor();

    await pressButton('Save');

    await screen.findByText('Review saved');
    expect(getRequests('post', REVIEWS_PATH)).toHaveLength(1);
  });

  it('is marked when the editors have hidden it', async () => {
    mockOwnReviews([{ ...existingReview, status: 'hidden' }]);

    await openEditor();

    expect(screen.getByText(/^The editors hid this review/)).toBeOnTheScreen();
  });
});

describe('after a 409', () => {
  async function submitOver(review: typeof existingReview) {
    const ownReviews = mockOwnReviews();
    mockCreation().reply(409, createErrorBody('review_exists', { reviewId: 'r1' }));
    await openEditor();
    await fillReview();
    ownReviews.push(review);
    await pressButton('Submit');
  }

  it('shows the existing review beside the typed text', async () => {
    await submitOver(existingReview);

    expect(await screen.findByText('Worth a whole afternoon.')).toBeOnTheScreen();
    expect(await findTextField()).toHaveDisplayValue(TYPED_TEXT);
  });

  it('saves the typed text with the photos of the existing review', async () => {
    mockUpdate().reply(200);
    await submitOver(existingReview);

    await pressButton('Save');

    await screen.findByText('Review saved');
    expect(getRequests('put', '/reviews/r1')[0]?.body).toEqual({
      rating: 5,
      text: TYPED_TEXT,
      photoKeys: ['old-key'],
    });
  });

  it('succeeds when the existing review is an earlier attempt whose response was lost', async () => {
    await submitOver({ ...existingReview, rating: 5, text: TYPED_TEXT, photoKeys: [] });

    expect(await screen.findByText('Review published')).toBeOnTheScreen();
  });
});
