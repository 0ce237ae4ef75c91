import { useState } from 'react';
import { createPanoramaCamera, type PanoramaCamera } from './camera';

export function usePanoramaCamera(): PanoramaCamera {
  const [camera] = useState(createPanoramaCamera);
  return camera;
}
