import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';
import { startSession } from '@/stores/session';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';
import { setOffline } from '../../test/api';
import { renderWithProviders } from '../../test/render';
import { MediaImage } from './MediaImage';

const hidden = { includeHiddenElements: true };
const photo = <MediaImage mediaKey="a" size="preview" />;

const findImage = () => screen.findByTestId('media-image', hidden);
const findPlaceholder = () => screen.findByTestId('image-placeholder', hidden);
const findSource = async () => (await findImage()).props.source[0];
const failImage = async () =>
  fireEvent(await findImage(), 'error', { nativeEvent: { error: 'decode' } });

afterEach(() => jest.useRealTimers());

it('draws the stored file', async () => {
  await renderWithProviders(photo);

  expect(await findSource()).toMatchObject({ uri: 'file:///offline/files/a-preview.jpg' });
});

it('shows the placeholder without a key', async () => {
  await renderWithProviders(<MediaImage mediaKey={null} size="thumbnail" />);

  expect(await findPlaceholder()).toBeTruthy();
});

it('shows the placeholder after 15 s without progress', async () => {
  jest.useFakeTimers();
  const adapters = createMemoryAdapters();
  adapters.fileStore.serveFile = () => new Promise(() => {});
  await renderWithProviders(photo, { adapters });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await findPlaceholder()).toBeTruthy();
});

it('replaces the placeholder with the image on reconnection', async () => {
  setOffline(true);
  await renderWithProviders(photo);
  await findPlaceholder();

  setOffline(false);

  expect(await findImage()).toBeTruthy();
});

it('falls back to another stored size offline', async () => {
  const adapters = createMemoryAdapters();
  await adapters.fileStore.copyFile('offline/files/a-thumbnail.jpg', 'file:///a.jpg');
  setOffline(true);

  await renderWithProviders(photo, { adapters });

  expect(await findSource()).toMatchObject({ uri: 'file:///offline/files/a-thumbnail.jpg' });
});

it('draws from the server when the disk is full', async () => {
  const adapters = createMemoryAdapters();
  adapters.fileStore.serveFile = () => Promise.reject(new Error('disk is full'));

  await renderWithProviders(photo, { adapters });

  expect(await findSource()).toMatchObject({ uri: 'https://api.muras.test/media/a?size=preview' });
});

it('deletes a stored file that cannot be decoded', async () => {
  const { adapters } = await renderWithProviders(photo);

  await failImage();

  expect(await findPlaceholder()).toBeTruthy();
  await waitFor(async () =>
    expect(await adapters.fileStore.listNames('offline/files')).toEqual([]),
  );
});

it('does not carry a failure over to the next image of a recycled row', async () => {
  const useMediaKey = create(() => 'a');
  const Row = () => <MediaImage mediaKey={useMediaKey()} size="thumbnail" />;
  await renderWithProviders(<Row />);
  await failImage();

  act(() => useMediaKey.setState('b'));

  expect(await findSource()).toMatchObject({ uri: 'file:///offline/files/b-thumbnail.jpg' });
});

it('loads a private photo with the token and stores nothing', async () => {
  startSession({ token: 'secret', user: { id: 'u1' } });

  const { adapters } = await renderWithProviders(<MediaImage mediaKey="a" size="full" isPrivate />);

  expect((await findImage()).props).toMatchObject({
    source: [{ headers: { Authorization: 'Bearer secret' } }],
    cachePolicy: 'none',
  });
  expect(adapters.fileStore.files.size).toBe(0);
});

it('shows the placeholder when a private photo stalls', async () => {
  jest.useFakeTimers();
  await renderWithProviders(<MediaImage mediaKey="a" size="full" isPrivate />);
  await findImage();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await findPlaceholder()).toBeTruthy();
});
