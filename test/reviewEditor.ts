import { screen } from '@testing-library/react-native';
import type { OwnReview } from '@/api/generated/types.gen';
import { startSession } from '@/stores/session';
import { createPage, matchPath, mockApi } from './api';
import { stubPickedImages } from './expoImagePicker';
import { createSession } from './factories/accounts';
import { renderApp } from './render';
import { fillField, pressButton, pressControl } from './userActions';

export const VENUE_ID = '7b0c1c1e-5d0e-4a56-9a51-0d6c2f3f7a10';
export const REVIEWS_PATH = `/venues/${VENUE_ID}/reviews`;
export const TYPED_TEXT = 'The nomad hall is a marvel.';

export const mockCreation = () => mockApi.onPost(matchPath(REVIEWS_PATH));
export const mockUpload = () => mockApi.onPost(matchPath('/media'));
export const findTextField = () => screen.findByLabelText('Your impressions');

/** Returns the list that the API answers with. Change it to change the next response. */
export function mockOwnReviews(reviews: OwnReview[] = []) {
  mockApi.onGet(matchPath('/me/reviews')).reply(() => [200, createPage(reviews)]);
  return reviews;
}

/** Opens the editor as a signed-in user. Pass the result of an earlier call for a restart. */
export async function openEditor(previous?: Awaited<ReturnType<typeof renderApp>>) {
  previous?.unmount();
  startSession(createSession());
  const result = await renderApp('ReviewEditor', { venueId: VENUE_ID }, previous);
  await findTextField();
  return result;
}

export async function fillReview(text = TYPED_TEXT) {
  await pressControl('radio', '5 stars');
  await fillField('Your impressions', text);
}

export async function addPhotos(...uris: string[]) {
  stubPickedImages(uris.map(uri => ({ uri })));
  await pressButton('Gallery');
  await screen.findAllByRole('button', { name: /^Remove: Photo/ });
}
