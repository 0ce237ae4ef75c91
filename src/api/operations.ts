import type { QueryKey } from '@tanstack/react-query';
import type * as sdk from './generated/sdk.gen';

export type OperationId = keyof typeof sdk;

/** The single element of a generated query key. */
export interface OperationKey {
  _id: OperationId;
  _infinite?: boolean;
  path?: { id?: string };
  query?: Record<string, unknown>;
}

function isOperationKey(value: unknown): value is OperationKey {
  return typeof value === 'object' && value !== null && '_id' in value;
}

/** Returns null for a query that is not a generated API call. */
export function getOperationKey([firstElement]: QueryKey): OperationKey | null {
  return isOperationKey(firstElement) ? firstElement : null;
}
