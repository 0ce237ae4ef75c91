import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody, getRequests, matchPath, mockApi } from '../../test/api';
import { mockUpdate, saveRecord } from '../../test/editorArea';
import { createEditorVenue } from '../../test/factories/editorRecords';
import { renderWithProviders } from '../../test/render';
import { fillField, pressButton } from '../../test/userActions';
import { VenueFormScreen } from './VenueFormScreen';

const PATH = '/editor/venues/v1';
const venue = createEditorVenue();

let queryClient: QueryClient;

function QueryClientProbe({ onClient }) {
  onClient(useQueryClient());
  return null;
}

/** Opens the form, types a name, and has another editor add a phone number. */
async function editConcurrently() {
  mockApi.onGet(matchPath(PATH)).reply(200, venue);
  await renderWithProviders(
    <>
      <VenueFormScreen route={{ params: { id: 'v1' } }} />
      <QueryClientProbe onClient={client => (queryClient = client)} />
    </>,
  );
  await screen.findByLabelText('Name');
  await fillField('Name', 'Музей истории');
  mockApi.onGet(matchPath(PATH)).reply(200, { ...venue, version: 2, phone: '0312' });
}

async function saveStaleVersion() {
  await editConcurrently();
  mockApi.onPut(matchPath(PATH)).reply(409, createErrorBody('stale_version'));
  await pressButton('Save');
  await screen.findByText('Aida has changed this record');
}

it.each(['invalidateQueries', 'resetQueries'] as const)(
  'keeps its input and version through %s',
  async method => {
    await editConcurrently();
    mockUpdate('venues', venue);
    await act(() => queryClient[method]());

    expect(await saveRecord(PATH)).toMatchObject({ name: { ru: 'Музей истории' }, version: 1 });
  },
);

it('keeps the input after a stale save', async () => {
  await saveStaleVersion();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Музей истории');
});

it("saves both editors' changes on the new version once they are combined", async () => {
  await saveStaleVersion();
  await pressButton('Combine changes');
  await screen.findByText('Combined. Check the form and save.');
  mockUpdate('venues', venue);

  expect(await saveRecord(PATH)).toMatchObject({
    name: { ru: 'Музей истории' },
    phone: '0312',
    version: 2,
  });
});

it('keeps what is typed while a save runs', async () => {
  await editConcurrently();
  let respond;
  mockApi.onPut(matchPath(PATH)).reply(() => new Promise(resolve => (respond = resolve)));
  await pressButton('Save');
  await waitFor(() => expect(getRequests('put', PATH)).toHaveLength(1));
  await fillField('Address', 'Ала-Тоо');
  respond([200, { ...venue, version: 2 }]);
  await screen.findByText('Saved');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Ала-Тоо');
});

it('offers Retry when the record fails to load', async () => {
  mockApi.onGet(matchPath(PATH)).replyOnce(500).onGet(matchPath(PATH)).reply(200, venue);
  await renderWithProviders(<VenueFormScreen route={{ params: { id: 'v1' } }} />);
  await pressButton('Retry');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Исторический музей');
});
