import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError } from 'axios';
import type { ErrorCode, ErrorDetails, ErrorResponse } from './generated/types.gen';

export type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'unknown';

export interface ApiError {
  code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  details: ErrorDetails | null;
}

const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** Classifies anything that a request can throw. A proxy's error page is `unknown`. */
export function getApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return { code: 'unknown', status: null, details: null };
  }
  if (!error.response) {
    const code = TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'unreachable';
    return { code, status: null, details: null };
  }
  const { data, status } = error.response;
  return { code: data?.code ?? 'unknown', status, details: data?.details ?? null };
}

export function isConnectionError(error: unknown): boolean {
  const { code } = getApiError(error);
  return code === 'unreachable' || code === 'timeout';
}

export function isNotFoundError(error: unknown): boolean {
  return getApiError(error).code === 'not_found';
}

/** Throws while the API is known to be unreachable, so that no caller waits for the timeout. */
export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new AxiosError('The API is unreachable', AxiosError.ERR_NETWORK);
  }
}
