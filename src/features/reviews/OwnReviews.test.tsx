import { screen } from '@testing-library/react-native';
import { createErrorBody, createPage, matchPath, mockApi, setOffline } from '../../../test/api';
import { createOwnReview } from '../../../test/factories/reviews';
import { renderWithProviders } from '../../../test/render';
import { mockOwnReviews } from '../../../test/reviewEditor';
import { pressButton } from '../../../test/userActions';
import { OwnReviews } from './OwnReviews';

it('marks a hidden review for its author', async () => {
  mockOwnReviews([createOwnReview({ status: 'hidden' }), createOwnReview({ status: 'reported' })]);

  await renderWithProviders(<OwnReviews />);

  expect(await screen.findAllByText('Hidden by the editors')).toHaveLength(1);
});

it('keeps the review of a withdrawn venue editable', async () => {
  mockOwnReviews([createOwnReview({ isVenueAvailable: false })]);

  await renderWithProviders(<OwnReviews />);

  expect(await screen.findByText('Place no longer available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit review: History Museum' })).toBeEnabled();
});

it('points a user without reviews to the map', async () => {
  mockOwnReviews([]);

  await renderWithProviders(<OwnReviews />);

  expect(await screen.findByRole('button', { name: 'Find a place' })).toBeOnTheScreen();
});

it('loads the reviews on Retry after a failure', async () => {
  mockApi.onGet(matchPath('/me/reviews')).replyOnce(500, createErrorBody('internal_error'));
  mockOwnReviews([createOwnReview({ text: 'Loaded at last' })]);
  await renderWithProviders(<OwnReviews />);

  await pressButton('Retry');

  expect(await screen.findByText('Loaded at last')).toBeOnTheScreen();
});

it('says that the reviews need a connection when none are stored', async () => {
  setOffline(true);

  await renderWithProviders(<OwnReviews />);

  expect(await screen.findByText('Reviews will load once you are back online.')).toBeOnTheScreen();
});

it('loads the next page on request', async () => {
  const mockPage = () => mockApi.onGet(matchPath('/me/reviews'));
  mockPage().replyOnce(200, createPage([createOwnReview()], 'cursor-2'));
  mockPage().replyOnce(200, createPage([createOwnReview({ text: 'On page two' })]));
  await renderWithProviders(<OwnReviews />);

  await pressButton('Show more');

  expect(await screen.findByText('On page two')).toBeOnTheScreen();
});
