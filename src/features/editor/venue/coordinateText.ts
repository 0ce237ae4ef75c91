import type { Coordinates } from '@/geo/coordinates';
import { isNearKyrgyzstan } from '@/geo/kyrgyzstan';
import { parseNumber } from '../form/fieldSchemas';

const DECIMAL_COUNT = 6;

/** Two decimal numbers, as a map app copies them: `42.8777, 74.6037` or `42,8777 74,6037`. */
const COORDINATE_PAIR_PATTERN = /^\s*(\d{2}[.,]\d+)[\s,;]+(\d{2}[.,]\d+)\s*$/;

export interface CoordinateText {
  lat: string;
  lon: string;
}

export function convertToCoordinateText({ lat, lon }: Coordinates): CoordinateText {
  return {
    lat: String(Number(lat.toFixed(DECIMAL_COUNT))),
    lon: String(Number(lon.toFixed(DECIMAL_COUNT))),
  };
}

/** A blank or malformed field gives NaN. */
export function parseCoordinates({ lat, lon }: CoordinateText): Coordinates {
  return { lat: parseNumber(lat) ?? NaN, lon: parseNumber(lon) ?? NaN };
}

export function splitCoordinatePair(text: string): CoordinateText | null {
  const [, lat, lon] = COORDINATE_PAIR_PATTERN.exec(text) ?? [];
  return lat && lon ? { lat, lon } : null;
}

export function getCoordinateError(text: CoordinateText): 'missing' | 'swapped' | 'outside' | null {
  if (!text.lat.trim() || !text.lon.trim()) return 'missing';
  const { lat, lon } = parseCoordinates(text);
  if (isNearKyrgyzstan({ lat, lon })) return null;
  return isNearKyrgyzstan({ lat: lon, lon: lat }) ? 'swapped' : 'outside';
}
