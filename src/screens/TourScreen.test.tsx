import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useSettingsStore } from '@/stores/settings';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';
import { createScene, createTour } from '../../test/factories/tours';
import {
  getCameraView,
  getCanvasProps,
  openTour,
  renderTour,
  waitForImage,
} from '../../test/tourScreen';

function createStalledAdapters(stalledUrl: RegExp) {
  const adapters = createMemoryAdapters();
  adapters.fileStore.serveFile = url => (stalledUrl.test(url) ? new Promise(() => {}) : 1000);
  return adapters;
}

describe('scenes', () => {
  it('opens at the first scene', async () => {
    await openTour();
    expect(screen.getByRole('heading', { name: 'Entrance' })).toBeOnTheScreen();
    expect(screen.getByText('Scene 1 of 3')).toBeOnTheScreen();
  });

  it('opens the linked scene at its initial yaw when a hotspot is pressed', async () => {
    await openTour();
    fireEvent.press(screen.getByRole('button', { name: 'Go to Main hall' }));
    await waitForImage('hall-full.jpg');
    expect(getCameraView()).toEqual({ yaw: 90, pitch: 0, fieldOfView: 100 });
  });

  it('opens any scene from the strip', async () => {
    await openTour();
    fireEvent.press(screen.getByRole('tab', { name: 'Roof' }));
    expect(await screen.findByRole('heading', { name: 'Roof' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Roof', selected: true })).toBeOnTheScreen();
  });

  it('announces the new scene to a screen reader', async () => {
    await openTour();
    fireEvent.press(screen.getByRole('tab', { name: 'Roof' }));
    await waitForImage('roof-full.jpg');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Roof');
  });

  it('hides a hotspot that is behind the viewer', async () => {
    await openTour();
    act(() => getCanvasProps().camera.rotate({ yaw: 180, pitch: 0 }));
    expect(screen.queryByRole('button', { name: 'Go to Main hall' })).toBeNull();
  });

  it('has no scene strip for a single scene', async () => {
    await openTour({ tour: createTour({ scenes: [createScene('entrance', 'Entrance')] }) });
    expect(screen.queryByRole('tab', { name: 'Entrance' })).toBeNull();
  });

  it('numbers a scene without a title', async () => {
    await openTour({ tour: createTour({ scenes: [createScene('entrance', '')] }) });
    expect(screen.getByRole('heading', { name: 'Scene 1' })).toBeOnTheScreen();
  });

  it('marks a scene title that is not translated', async () => {
    const title = { ru: 'Вход', ky: '', en: '' };
    await openTour({ tour: createTour({ scenes: [createScene('entrance', '', { title })] }) });
    expect(screen.getByText('not translated')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a placeholder until the preview has loaded', async () => {
    await renderTour({ adapters: createStalledAdapters(/size=preview/) });
    await screen.findByRole('heading', { name: 'Entrance' });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('is usable with the preview while the full image loads', async () => {
    await renderTour({ adapters: createStalledAdapters(/size=full/) });
    expect(await screen.findByRole('button', { name: 'Go to Main hall' })).toBeOnTheScreen();
  });

  it('keeps the view when the full image replaces the preview', async () => {
    const adapters = createMemoryAdapters();
    let finishDownload = () => {};
    const download = new Promise<number>(resolve => (finishDownload = () => resolve(1000)));
    adapters.fileStore.serveFile = url => (url.endsWith('full') ? download : 1000);
    await renderTour({ adapters });
    await screen.findByRole('button', { name: 'Go to Main hall' });
    act(() => getCanvasProps().camera.rotate({ yaw: 10, pitch: 5 }));

    finishDownload();
    await waitForImage('entrance-full.jpg');

    expect(getCameraView()).toMatchObject({ yaw: 10, pitch: 5 });
  });

  it('stays in the current scene while the next one loads', async () => {
    await openTour({ adapters: createStalledAdapters(/roof\?size=preview/) });
    fireEvent.press(screen.getByRole('tab', { name: 'Roof' }));
    expect(await screen.findByText('Loading the scene')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Entrance' })).toBeOnTheScreen();
  });

  it('prefetches only the previews of linked scenes', async () => {
    const { adapters } = await openTour();
    await waitFor(() =>
      expect(
        adapters.fileStore.downloadedUrls.filter(url => !/entrance|thumbnail/.test(url)),
      ).toEqual(['https://api.muras.test/media/hall?size=preview']),
    );
  });
});

describe('first-use hint', () => {
  it('is dismissed for good by its button', async () => {
    await openTour();
    fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
    expect(useSettingsStore.getState().hasSeenTourHint).toBe(true);
  });

  it('does not show on a later visit', async () => {
    useSettingsStore.setState({ hasSeenTourHint: true });
    await openTour();
    expect(screen.queryByText(/^Drag to look around/)).toBeNull();
  });
});
