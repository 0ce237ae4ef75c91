import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { create, isAxiosError } from 'axios';
import { expireSession, getAuthorizationHeader, useSessionStore } from '@/stores/session';
import { requestSignIn } from '@/stores/signInRequest';
import { API_URL, REQUEST_TIMEOUT_MS } from './config';
import { assertOnline } from './errors';
import { client } from './generated/client.gen';

declare module 'axios' {
  interface AxiosRequestConfig {
    isRepeatAfterSignIn?: boolean;
    /** Replaces the token of the current session. */
    sessionToken?: string;
  }
}

export const axiosInstance = create({ timeout: REQUEST_TIMEOUT_MS });

function prepareRequest(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  assertOnline();
  request.headers.set('Authorization', getAuthorizationHeader(request.sessionToken));
  return request;
}

/** Other reads refresh in the background, and their screens have a state for guests. */
function isUserAction({ method, url }: InternalAxiosRequestConfig): boolean {
  const isEditorRead = url?.startsWith(`${API_URL}/editor/`) === true;
  return method !== 'get' || (isEditorRead && useSessionStore.getState().dataOwnerId !== null);
}

async function recoverFromUnauthorized(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
  const request = error.config;
  // Under /auth/, 401 means wrong credentials or a sign-out of a revoked session.
  if (request.url?.startsWith(`${API_URL}/auth/`)) throw error;

  if (request.headers.get('Authorization') === getAuthorizationHeader()) expireSession();
  if (request.isRepeatAfterSignIn || !isUserAction(request)) throw error;

  const requesterId = useSessionStore.getState().dataOwnerId;
  const isSignedIn = await requestSignIn(requesterId ? 'sessionExpired' : undefined);
  // One user's action, such as deleting the account, must never run as another user.
  const isSameUser = requesterId === null || requesterId === useSessionStore.getState().dataOwnerId;
  if (!isSignedIn || !isSameUser) throw error;
  return axiosInstance.request({ ...request, isRepeatAfterSignIn: true });
}

axiosInstance.interceptors.request.use(prepareRequest);
axiosInstance.interceptors.response.use(null, recoverFromUnauthorized);

// On import, because a generated query key contains the base URL at the time it is created.
client.setConfig({ axios: axiosInstance, baseURL: API_URL });
