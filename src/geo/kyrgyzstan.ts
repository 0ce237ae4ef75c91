import type { Coordinates } from './coordinates';

/** The city center, by Ala-Too Square. */
export const BISHKEK: Coordinates = { lat: 42.8766, lon: 74.6068 };

/** The country with a margin. The server accepts a venue only inside the same bounds. */
const KYRGYZSTAN_BOUNDS = { minLat: 39, maxLat: 43.5, minLon: 69, maxLon: 80.5 } as const;

export function isNearKyrgyzstan({ lat, lon }: Coordinates): boolean {
  const { minLat, maxLat, minLon, maxLon } = KYRGYZSTAN_BOUNDS;
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}
