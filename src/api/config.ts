function readApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return url.replace(/\/$/, '');
}

export const API_URL = readApiUrl();

/** Limits a JSON call as a whole, and the time for which a transfer may make no progress. */
export const REQUEST_TIMEOUT_MS = 15_000;
