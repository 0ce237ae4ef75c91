import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startSession } from '@/stores/session';
import { getRequests, setOffline } from '../../../../test/api';
import { stubPendingImages } from '../../../../test/expoImagePicker';
import { createSession } from '../../../../test/factories/accounts';
import { createOwnReview } from '../../../../test/factories/reviews';
import { renderApp } from '../../../../test/render';
import {
  addPhotos,
  fillReview,
  findTextField,
  mockCreation,
  mockOwnReviews,
  mockUpload,
  openEditor,
  REVIEWS_PATH,
  TYPED_TEXT,
  VENUE_ID,
} from '../../../../test/reviewEditor';
import { pressButton } from '../../../../test/userActions';

let ownReviews: ReturnType<typeof mockOwnReviews>;
let app: Awaited<ReturnType<typeof openEditor>>;

beforeEach(async () => {
  ownReviews = mockOwnReviews();
  mockUpload().reply(201, { key: 'key-1' });
  mockCreation().reply(201);
  app = await openEditor();
  await fillReview();
});

it('is restored after a restart', async () => {
  await addPhotos('a.jpg');

  await openEditor(app);

  expect(await findTextField()).toHaveDisplayValue(TYPED_TEXT);
  expect(screen.getByRole('radio', { name: '5 stars' })).toBeChecked();
  expect(screen.getByRole('img', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it('opens without a connection', async () => {
  setOffline(true);

  await openEditor(app);

  expect(await findTextField()).toHaveDisplayValue(TYPED_TEXT);
});

it('reopens with the new photo after Android ends the app behind the camera', async () => {
  stubPendingImages([{ uri: 'camera.jpg' }]);
  await pressButton('Camera');
  app.unmount();

  await renderApp('Tabs', undefined, app);

  await screen.findByRole('img', { name: 'Photo 1 of 1' });
  await pressButton('Submit');
  await screen.findByText('Review published');
  expect(getRequests('post', REVIEWS_PATH)[0]?.body).toEqual({
    rating: 5,
    text: TYPED_TEXT,
    photoKeys: ['key-1'],
  });
});

it('warns that it would replace a review written since', async () => {
  ownReviews.push(createOwnReview({ venueId: VENUE_ID }));

  await openEditor(app);

  expect(screen.getByText(/^You already have a review/)).toBeOnTheScreen();
});

it('is deleted with its files once the review is published', async () => {
  await addPhotos('a.jpg');

  await pressButton('Submit');

  await screen.findByText('Review published');
  const names = [...app.adapters.fileStore.files.keys(), ...(await AsyncStorage.getAllKeys())];
  expect(names.filter(name => name.includes('reviewDrafts'))).toEqual([]);
});

it('can be discarded', async () => {
  const restartedApp = await openEditor(app);

  await pressButton('Discard');
  await pressButton('Discard changes');

  await openEditor(restartedApp);
  expect(await findTextField()).toHaveDisplayValue('');
});

it('is not shown to another user', async () => {
  await act(async () => startSession(createSession({ id: 'another-user' })));

  expect(await findTextField()).toHaveDisplayValue('');
});

it('is announced as saved when the editor closes', async () => {
  await pressButton('Close');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

it('asks before closing when the device cannot store it', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  const textField = await findTextField();
  await act(async () => fireEvent.changeText(textField, 'A longer text that was not stored.'));

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
