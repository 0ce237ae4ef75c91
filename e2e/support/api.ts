import { Agent } from 'node:http';
import { create, isAxiosError, type AxiosInstance } from 'axios';
import type { Session } from '@/api/generated/types.gen';
import { apiUrl } from './stack/settings';

/** Returns a client of the real API, as a guest or as the user of `session`. */
export function createApiClient(session?: Session): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    proxy: false,
    // A request on a reused socket fails when the server's idle timeout closes it at that moment.
    httpAgent: new Agent({ keepAlive: false }),
    headers: session ? { Authorization: `Bearer ${session.token}` } : {},
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return client;
}

export async function postRecord<Result>(
  path: string,
  body: unknown,
  session?: Session,
): Promise<Result> {
  const response = await createApiClient(session).post<Result>(path, body);
  return response.data;
}
