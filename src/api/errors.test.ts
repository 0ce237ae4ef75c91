import { createErrorBody, mockApi, setOffline } from '../../test/api';
import { getApiError } from './errors';
import { listVenues } from './generated/sdk.gen';

it.each([
  ['rate_limited', 429, () => mockApi.onGet().reply(429, createErrorBody('rate_limited'))],
  ['unknown', 502, () => mockApi.onGet().reply(502, '<html>Bad Gateway</html>')],
  ['timeout', null, () => mockApi.onGet().timeout()],
  ['unreachable', null, () => mockApi.onGet().networkError()],
  ['unreachable', null, () => setOffline(true)],
])('classifies a failed request as %s with status %s', async (code, status, mockFailure) => {
  mockFailure();

  expect(await listVenues().catch(getApiError)).toMatchObject({ code, status });
});

it('classifies an error that no request threw as unknown', () => {
  expect(getApiError(new TypeError('x'))).toEqual({ code: 'unknown', status: null, details: null });
});
