import { screen, waitFor } from '@testing-library/react-native';
import type { PanoramaCanvasProps } from '@/components/panorama/renderer/PanoramaCanvas';
import { createMemoryAdapters } from './adapters/memoryAdapters';
import { matchPath, mockApi } from './api';
import { createTour } from './factories/tours';
import { renderApp } from './render';

export function renderTour({ tour = createTour(), adapters = createMemoryAdapters() } = {}) {
  mockApi.onGet(matchPath(`/tours/${tour.id}`)).reply(200, tour);
  return renderApp('Tour', { tourId: tour.id }, { adapters });
}

export function getCanvasProps(): PanoramaCanvasProps {
  return screen.getByTestId('panorama-canvas').props;
}

export function getCameraView() {
  return getCanvasProps().camera.getView();
}

export function waitForImage(fileName: string) {
  return waitFor(() => expect(getCanvasProps().image?.uri).toContain(fileName));
}

/** Renders the tour and waits for the full image of its first scene. */
export async function openTour(options: Parameters<typeof renderTour>[0] = {}) {
  const result = await renderTour(options);
  await waitForImage('entrance-full.jpg');
  return result;
}
