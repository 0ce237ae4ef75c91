import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createMemoryAdapters } from '../../../test/adapters/memoryAdapters';
import { renderWithProviders } from '../../../test/render';
import { createPanoramaCamera, type PanoramaCamera } from './camera';
import { DirectionPicker } from './DirectionPicker';

/** Like the tour form, it can save the current yaw as the scene's initial yaw. */
function Form({ camera }: { camera: PanoramaCamera }) {
  const [initialYaw, setInitialYaw] = useState(40);
  const onPress = () => setInitialYaw(camera.getView().yaw);
  return (
    <DirectionPicker
      camera={camera}
      scene={{ id: 'hall', panoramaKey: 'hall', initialYaw }}
      hotspots={[{ yaw: 40, pitch: 0, label: 'Roof', accessibilityLabel: 'Roof', onPress }]}
      hint="Drag to aim"
    />
  );
}

it('starts at the initial yaw of the scene', async () => {
  const camera = createPanoramaCamera();
  await renderWithProviders(<Form camera={camera} />);
  await screen.findByRole('button', { name: 'Roof' });
  expect(camera.getView().yaw).toBe(40);
});

it('keeps the view when the initial yaw is edited', async () => {
  const camera = createPanoramaCamera();
  await renderWithProviders(<Form camera={camera} />);
  const hotspot = await screen.findByRole('button', { name: 'Roof' });
  act(() => camera.rotate({ yaw: 5, pitch: 10 }));

  fireEvent.press(hotspot);

  expect(camera.getView()).toMatchObject({ yaw: 45, pitch: 10 });
});

it('loads the panorama on Retry after a failed download', async () => {
  const adapters = createMemoryAdapters();
  adapters.fileStore.serveFile = () => Promise.reject(new Error('HTTP 500'));
  await renderWithProviders(<Form camera={createPanoramaCamera()} />, { adapters });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  adapters.fileStore.serveFile = () => 1000;

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Roof' })).toBeOnTheScreen();
});
