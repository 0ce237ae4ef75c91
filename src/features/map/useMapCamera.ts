import { useEffect, useEffectEvent, useState } from 'react';
import { useLocate } from '@/components/useLocate';
import type { Camera, Size } from '@/geo/camera';
import { BISHKEK } from '@/geo/kyrgyzstan';
import { framePositions, STREET_ZOOM } from './framing';
import type { VenueResults } from './useVenueResults';

const INITIAL_CAMERA: Camera = { center: BISHKEK, zoom: STREET_ZOOM };

interface MapCamera {
  camera: Camera;
  moveCamera: (camera: Camera) => void;
  locate: () => Promise<void>;
}

/** Starts on Bishkek, then follows the user's position, the chosen region and search results. */
export function useMapCamera(results: VenueResults, visibleSize: Size): MapCamera {
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const { locate, cancelLocate } = useLocate(center => setCamera({ center, zoom: STREET_ZOOM }));

  function moveCamera(target: Camera): void {
    cancelLocate();
    setCamera(target);
  }

  const frameResults = useEffectEvent(() => {
    if (results.venues.length > 0) moveCamera(framePositions(results.venues, visibleSize));
  });

  const { hasCatalog } = results;
  const { regionChoiceCount } = results.filters;
  useEffect(() => {
    if (regionChoiceCount > 0 && hasCatalog) frameResults();
  }, [regionChoiceCount, hasCatalog]);

  const answeredText = results.isPending ? '' : results.searchText;
  useEffect(() => {
    if (answeredText) frameResults();
  }, [answeredText]);

  return { camera, moveCamera, locate };
}
