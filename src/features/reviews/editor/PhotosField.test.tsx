import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorBody, getRequests } from '../../../../test/api';
import { denyCamera, stubPickedImages } from '../../../../test/expoImagePicker';
import {
  addPhotos,
  fillReview,
  mockCreation,
  mockOwnReviews,
  mockUpload,
  openEditor,
  REVIEWS_PATH,
} from '../../../../test/reviewEditor';
import { pressButton } from '../../../../test/userActions';

const getSentKeys = () => getRequests('post', REVIEWS_PATH).map(({ body }) => body.photoKeys);

async function publishReview() {
  mockCreation().reply(201);
  await pressButton('Submit');
  await screen.findByText('Review published');
}

beforeEach(async () => {
  mockOwnReviews();
  await openEditor();
  await fillReview();
});

it('shows the progress of a running upload', async () => {
  mockUpload().reply(config => {
    config.onUploadProgress?.({ progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true });
    return new Promise((_resolve, reject) => config.signal?.addEventListener?.('abort', reject));
  });

  await addPhotos('a.jpg');

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading: Photo 1 of 1', value: { now: 40 } }),
  ).toBeOnTheScreen();
});

it('retries only the failed photo and keeps the order', async () => {
  mockUpload().networkErrorOnce();
  mockUpload().replyOnce(201, { key: 'key-b' });
  mockUpload().replyOnce(201, { key: 'key-a' });
  await addPhotos('a.jpg', 'b.jpg');

  await pressButton('Retry upload: Photo 1 of 2');
  await publishReview();

  expect(getSentKeys()).toEqual([['key-a', 'key-b']]);
});

it('sends no review while a photo fails to upload', async () => {
  mockUpload().reply(507, createErrorBody('storage_full'));
  await addPhotos('a.jpg');

  await pressButton('Submit');

  expect(await screen.findByText('A photo didn’t upload. Retry or remove it.')).toBeOnTheScreen();
  expect(screen.getByText('The server is out of space. Try again later.')).toBeOnTheScreen();
  expect(getSentKeys()).toEqual([]);
});

it('leaves out a removed photo', async () => {
  mockUpload().networkError();
  await addPhotos('a.jpg');

  await pressButton('Remove: Photo 1 of 1');
  await publishReview();

  expect(getSentKeys()).toEqual([[]]);
});

it('uploads a photo again when its key has expired', async () => {
  const fields = [{ field: 'photoKeys.0', code: 'not_found' as const, message: '' }];
  mockUpload().replyOnce(201, { key: 'expired-key' });
  mockUpload().replyOnce(201, { key: 'new-key' });
  mockCreation().replyOnce(422, createErrorBody('invalid_input', { fields }));
  await addPhotos('a.jpg');

  await publishReview();

  expect(getSentKeys()).toEqual([['expired-key'], ['new-key']]);
});

it('takes the first five photos from a picker that ignores the limit', async () => {
  await addPhotos('1', '2', '3', '4', '5', '6');

  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gallery' })).not.toBeOnTheScreen();
});

it('reports a damaged image and keeps the others', async () => {
  stubPickedImages([{ uri: 'damaged.jpg', isDamaged: true }, { uri: 'b.jpg' }]);

  await pressButton('Gallery');

  expect(await screen.findByText('Couldn’t open the photo. Choose another.')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
});

it('says that camera access was refused', async () => {
  denyCamera({ canAskAgain: true });

  await pressButton('Camera');

  expect(await screen.findByText('No access to the camera')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open settings' })).not.toBeOnTheScreen();
});

it('offers the system settings when camera access is denied permanently', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  denyCamera({ canAskAgain: false });

  await pressButton('Camera');
  await pressButton('Open settings');

  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
});
