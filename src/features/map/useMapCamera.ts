import { useState } from 'react';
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
  const { venues, filters, isPending } = results;
  const { regionChoiceCount } = filters;
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const [framed, setFramed] = useState({ regionChoiceCount: 0, searchText: '' });

  const isRegionNew = regionChoiceCount !== framed.regionChoiceCount;
  if (
    !isPending &&
    !results.failedQuery &&
    (isRegionNew || results.searchText !== framed.searchText)
  ) {
    setFramed({ regionChoiceCount, searchText: results.searchText });
    // Clearing the search leaves the map where it is.
    const shouldFrame = (isRegionNew || results.searchText !== '') && venues.length > 0;
    if (shouldFrame) setCamera(framePositions(venues, visibleSize));
  }

  const { locate, cancelLocate } = useLocate(
    center => setCamera({ center, zoom: STREET_ZOOM }),
    camera === INITIAL_CAMERA && regionChoiceCount === 0,
  );

  function moveCamera(target: Camera): void {
    cancelLocate();
    setCamera(target);
  }

  return { camera, moveCamera, locate };
}
