import { screen, waitFor } from '@testing-library/react-native';
import {
  createErrorBody,
  createPage,
  getRequests,
  matchPath,
  mockApi,
  setOffline,
} from '../../test/api';
import { mockUpdate } from '../../test/editorArea';
import { createEditorVenue, createListItem } from '../../test/factories/editorRecords';
import { renderWithProviders } from '../../test/render';
import { fillField, pressButton, pressControl } from '../../test/userActions';
import { EditorScreen } from './EditorScreen';

const RECORD_PATH = '/editor/venues/v1';
const COUNTS = { total: 96, draft: 3, published: 90, unpublished: 1, untranslated: 7 };

const getLastListQuery = () => getRequests('get', '/editor/venues').at(-1)?.query;

beforeEach(async () => {
  const item = createListItem({ status: 'draft', missingLanguages: ['ky', 'en'] });
  mockApi.onGet(matchPath('/editor/venues')).reply(200, createPage([item]));
  mockApi.onGet(matchPath(RECORD_PATH)).reply(200, createEditorVenue({ status: 'draft' }));
  mockApi.onGet(matchPath('/editor/counts')).reply(200, { venues: COUNTS, events: COUNTS });
  mockApi.onGet(matchPath('/editor/reviews/counts')).reply(200, { reported: 2 });
  await renderWithProviders(<EditorScreen />);
  await screen.findByText('History Museum');
});

async function publishFromRow() {
  await pressButton('Actions: History Museum');
  await pressButton('Publish');
}

it('names the languages that a record lacks', () => {
  expect(screen.getByLabelText('Missing: Кыргызча, English')).toBeOnTheScreen();
});

it('counts the reported reviews on the moderation button', async () => {
  expect(await screen.findByRole('button', { name: 'Moderation: 2' })).toBeOnTheScreen();
});

it('counts cancelled events as the rest of the total', async () => {
  mockApi.onGet(matchPath('/editor/events')).reply(200, createPage([]));
  await pressControl('tab', 'Events');

  expect(await screen.findByRole('radio', { name: 'Cancelled 2' })).toBeOnTheScreen();
});

it('shows Retry without the filters when a list fails to load', async () => {
  mockApi.onGet(matchPath('/editor/events')).reply(500);
  await pressControl('tab', 'Events');
  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.queryByRole('radio')).toBeNull();
});

it('combines the search with the status and language filters', async () => {
  await pressControl('radio', 'Drafts 3');
  await pressButton('Untranslated 7');
  await pressControl('radio', 'Missing Kyrgyz');
  await fillField('Search by name', ' музей ');

  await waitFor(() =>
    expect(getLastListQuery()).toEqual({ q: 'музей', status: 'draft', missingLanguage: 'ky' }),
  );
});

it('clears the filters from the empty result', async () => {
  mockApi.onGet(matchPath('/editor/venues')).reply(200, createPage([]));
  await pressControl('radio', 'Unpublished 1');
  await pressButton('Show all');

  expect(screen.getByRole('radio', { name: 'All 96' })).toBeChecked();
});

it('publishes a record from its row without changing its fields', async () => {
  mockUpdate('venues', createEditorVenue());
  await publishFromRow();
  await screen.findByText('Now visible to visitors');

  expect(getRequests('put', RECORD_PATH)).toMatchObject([
    { body: createEditorVenue({ status: 'published' }) },
  ]);
});

it('says why a record cannot be published from its row', async () => {
  mockApi.onPut(matchPath(RECORD_PATH)).reply(422, createErrorBody('invalid_input'));
  await publishFromRow();

  expect(await screen.findByText('Publishing needs the Russian name')).toBeOnTheScreen();
});

it('says "Needs connection" instead of publishing while offline', async () => {
  setOffline(true);
  await publishFromRow();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
