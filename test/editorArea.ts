import { screen, waitFor } from '@testing-library/react-native';
import { getRequests, matchPath, mockApi } from './api';
import { pressButton } from './userActions';

/** Answers a PUT to the record with the next version of what was sent. */
export function mockUpdate(kind: string, record: { id: string }) {
  mockApi.onPut(matchPath(`/editor/${kind}/${record.id}`)).reply(({ data }) => {
    const body = JSON.parse(data);
    return [200, { ...record, ...body, version: body.version + 1 }];
  });
}

/** Presses Save, waits for the confirmation and returns the body of the last PUT to `path`. */
export async function saveRecord(path: string) {
  const previousCount = getRequests('put', path).length;
  await pressButton('Save');
  await waitFor(() => expect(getRequests('put', path)).toHaveLength(previousCount + 1));
  await screen.findByText('Saved');
  return getRequests('put', path).at(-1)?.body;
}
