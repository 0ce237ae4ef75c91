import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';
import { createErrorBody, matchPath, mockApi, setOffline } from '../../test/api';
import { createTour } from '../../test/factories/tours';
import { isCorruptImage } from '../../test/panoramaCanvas';
import { renderApp } from '../../test/render';
import { getCanvasProps, openTour, renderTour, waitForImage } from '../../test/tourScreen';
import { pressButton } from '../../test/userActions';

const UNAVAILABLE = 'Tour unavailable, try later';

function createFailingAdapters(failingUrl: RegExp) {
  const adapters = createMemoryAdapters();
  adapters.fileStore.serveFile = url =>
    failingUrl.test(url) ? Promise.reject(new Error('HTTP 500')) : 1000;
  return adapters;
}

afterEach(() => {
  jest.useRealTimers();
  isCorruptImage.mockReset();
});

it('loads the tour on Retry after a server error', async () => {
  mockApi.onGet(matchPath('/tours/tour-1')).replyOnce(500, createErrorBody('internal_error'));
  await renderTour();
  await screen.findByText(UNAVAILABLE);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Entrance' })).toBeOnTheScreen();
});

it('is unavailable when the tour was withdrawn', async () => {
  mockApi.onGet(matchPath('/tours/tour-1')).reply(404, createErrorBody('not_found'));
  await renderApp('Tour', { tourId: 'tour-1' });
  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
});

it('is unavailable when the tour has no scenes', async () => {
  await renderTour({ tour: createTour({ scenes: [] }) });
  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
});

it('loads the panorama on Retry after a failed download', async () => {
  const { adapters } = await renderTour({ adapters: createFailingAdapters(/size=preview/) });
  await screen.findByText(UNAVAILABLE);
  adapters.fileStore.serveFile = () => 1000;

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Go to Main hall' })).toBeOnTheScreen();
});

it('is unavailable when the download stalls for 15 seconds', async () => {
  jest.useFakeTimers();
  const adapters = createMemoryAdapters();
  adapters.fileStore.serveFile = () => new Promise(() => {});
  await renderTour({ adapters });
  await screen.findByRole('heading', { name: 'Entrance' });

  await act(() => jest.advanceTimersByTimeAsync(15_100));

  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

it.each(['preview', 'full'])('downloads a corrupt %s file again on Retry', async size => {
  isCorruptImage.mockImplementation(uri => uri.endsWith(`entrance-${size}.jpg`));
  const { adapters } = await renderTour();
  await screen.findByText(UNAVAILABLE);
  isCorruptImage.mockReset();

  await pressButton('Retry');
  await waitForImage('entrance-full.jpg');

  expect(
    adapters.fileStore.downloadedUrls.filter(url => url.endsWith(`entrance?size=${size}`)),
  ).toHaveLength(2);
});

it('returns to the same scene on Retry after a lost context', async () => {
  await openTour();
  fireEvent.press(screen.getByRole('tab', { name: 'Roof' }));
  await waitForImage('roof-full.jpg');
  act(() => getCanvasProps().onRendererError());

  await pressButton('Retry');
  await waitForImage('roof-full.jpg');

  expect(screen.getByRole('heading', { name: 'Roof' })).toBeOnTheScreen();
});

it('is unavailable when the renderer throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  isCorruptImage.mockImplementation(() => {
    throw new Error('WebGL 1 is not supported');
  });
  await renderTour();
  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('keeps the preview usable when only the full image fails', async () => {
  await renderTour({ adapters: createFailingAdapters(/size=full/) });
  await screen.findByText('The sharp version didn’t load');
  expect(screen.getByRole('button', { name: 'Go to Main hall' })).toBeOnTheScreen();
});

it('loads a failed full image on Retry', async () => {
  const { adapters } = await renderTour({ adapters: createFailingAdapters(/size=full/) });
  await screen.findByText('The sharp version didn’t load');
  adapters.fileStore.serveFile = () => 1000;

  await pressButton('Retry');
  await waitForImage('entrance-full.jpg');

  expect(screen.queryByText('The sharp version didn’t load')).toBeNull();
});

it('explains offline that a scene is not saved', async () => {
  await openTour();
  setOffline(true);
  fireEvent.press(screen.getByRole('tab', { name: 'Roof' }));
  expect(await screen.findByText(/isn’t saved on the phone/)).toBeOnTheScreen();
});

it('returns to the previous scene when the next one fails', async () => {
  await openTour({ adapters: createFailingAdapters(/roof/) });
  fireEvent.press(screen.getByRole('tab', { name: 'Roof' }));

  await pressButton('Back to the previous scene');
  await waitForImage('entrance-full.jpg');

  expect(screen.getByRole('tab', { name: 'Entrance', selected: true })).toBeOnTheScreen();
});
