import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { renderWithProviders } from '../../../test/render';
import { createPanoramaCamera, type PanoramaCamera } from './camera';
import { PanoramaViewer } from './PanoramaViewer';
import { usePanorama } from './usePanorama';

const HOTSPOT = { yaw: 0, pitch: 0, label: 'Roof', accessibilityLabel: 'Roof', onPress() {} };

function Viewer({ camera }: { camera: PanoramaCamera }) {
  const panorama = usePanorama(camera, { id: 'hall', panoramaKey: 'hall', initialYaw: 0 });
  return <PanoramaViewer panorama={panorama} label="Hall" hotspots={[HOTSPOT]} />;
}

it('renders no component while the view turns', async () => {
  const camera = createPanoramaCamera();
  const onRender = jest.fn();
  await renderWithProviders(
    <Profiler id="viewer" onRender={onRender}>
      <Viewer camera={camera} />
    </Profiler>,
  );
  await waitFor(() => expect(screen.getByLabelText('Hall')).not.toBeBusy());
  onRender.mockClear();

  for (let frame = 0; frame < 60; frame += 1) act(() => camera.rotate({ yaw: 0.2, pitch: 0.2 }));

  expect(onRender).not.toHaveBeenCalled();
});
