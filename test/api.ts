/** The mocked API. Handlers are reset before each test; an unhandled request answers 404. */
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import { axiosInstance } from '@/api/client';
import { API_URL } from '@/api/config';
import type { ErrorCode, ErrorDetails } from '@/api/generated/types.gen';
import { installFakeWebSocket } from './webSocket';

/** Use with `matchPath`: `mockApi.onGet(matchPath('/venues')).reply(200, createPage([venue]))`. */
export const mockApi = new AxiosMockAdapter(axiosInstance);

/** Matches a request for exactly `path`, with any query string. */
export function matchPath(path: string): RegExp {
  return new RegExp(`^${API_URL}${path}(\\?.*)?$`);
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function createErrorBody(code: ErrorCode, details: Partial<ErrorDetails> = {}) {
  return { code, message: code, details };
}

/** Returns the requests sent to `path`, oldest first. */
export function getRequests(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string) {
  return mockApi.history[method]
    .filter(request => matchPath(path).test(request.url ?? ''))
    .map(request => ({
      query: Object.fromEntries(new URL(axiosInstance.getUri(request)).searchParams),
      body: typeof request.data === 'string' ? JSON.parse(request.data) : request.data,
      authorization: request.headers?.Authorization,
    }));
}

/** While offline, every request fails as unreachable. */
export function setOffline(isOffline: boolean): void {
  act(() => onlineManager.setOnline(!isOffline));
}

export function resetApi(): void {
  mockApi.reset();
  installFakeWebSocket();
  onlineManager.setOnline(true);
}
