import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { createErrorBody, getRequests, matchPath, mockApi } from '../../test/api';
import { createImportReport } from '../../test/factories/editorRecords';
import { renderWithProviders } from '../../test/render';
import { pressButton } from '../../test/userActions';
import { SpreadsheetsScreen } from './SpreadsheetsScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PATH = '/editor/spreadsheets/venues/import';

const renderScreen = () =>
  renderWithProviders(<SpreadsheetsScreen route={{ params: { kind: 'venues' } }} />);
const mockImport = (status: number, body: object) =>
  mockApi.onPost(matchPath(PATH)).reply(status, body);

async function chooseFile(size = 1000) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///venues.csv', name: 'venues.csv', size }],
  });
  await renderScreen();
  await pressButton('Choose a file');
}

function createErrorReport(code: string) {
  return createImportReport({
    errorCount: 1,
    errors: [{ row: 7, column: 'name_ru', code, message: '', value: '?зг?н' }],
  });
}

it('only checks a file until the editor confirms', async () => {
  mockImport(200, createImportReport());
  await chooseFile();
  await screen.findByText('Ready to import');

  expect(getRequests('post', PATH)).toMatchObject([{ query: { dryRun: 'true' } }]);
});

it('shows an error by row and column with advice, and offers no import', async () => {
  mockImport(200, createErrorReport('lost_characters'));
  await chooseFile();

  expect(await screen.findByText('Row 7 · name_ru')).toBeOnTheScreen();
  expect(screen.getByText(/Save the original as XLSX or UTF-8 CSV/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('carries the confirmation to unpublish into the real run', async () => {
  mockImport(200, createErrorReport('venue_has_events'));
  await chooseFile();
  await screen.findByText('The file has errors');
  mockImport(200, createImportReport());
  await pressButton('Allow unpublishing places with events');
  await screen.findByText('Ready to import');
  mockImport(200, createImportReport({ isApplied: true }));
  await pressButton('Import');
  await screen.findByText('Imported');

  expect(getRequests('post', PATH).at(-1)?.query).toEqual({
    dryRun: 'false',
    confirmUnpublish: 'true',
  });
});

it('explains a file that cannot be read', async () => {
  mockImport(422, createErrorBody('invalid_spreadsheet'));
  await chooseFile();

  expect(await screen.findByText(/one sheet and the template’s headers/)).toBeOnTheScreen();
});

it('refuses a file over 10 MB without sending it', async () => {
  await chooseFile(10 * 1024 * 1024 + 1);

  expect(await screen.findByText('The file is larger than 10 MB')).toBeOnTheScreen();
  expect(getRequests('post', PATH)).toEqual([]);
});

it('shares the template in the chosen format', async () => {
  mockApi.onGet(matchPath('/editor/spreadsheets/venues/template')).reply(200, new ArrayBuffer(4));
  const { adapters } = await renderScreen();
  await pressButton(/Get the template/);
  await pressButton(/^CSV/);

  await waitFor(() =>
    expect(adapters.fileStore.sharedFiles).toMatchObject([
      { name: 'muras-venues-template.csv', mimeType: 'text/csv' },
    ]),
  );
});
