/**
 * Handles a failed read or write of a stored copy, such as on a full disk. The caller continues
 * as if nothing were stored, because the server still has the data.
 */
export function reportStorageFailure(error: unknown): null {
  console.warn('Device storage failed:', error);
  return null;
}
