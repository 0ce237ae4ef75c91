import { createCsvFile } from '../../e2e/support/editorArea';
import { chooseFiles } from '../../e2e/support/fileChooser';
import { scenario } from './support/scenario';

const CSV_HEADER = 'name_ru;type;region;lat;lon;примечание';
const CSV_ROWS = [
  'Дом ремёсел;workshop;naryn;41,43;75,99;',
  'Музей кочевой цивилизации;museum;chuy;42,81;74,62;',
];

scenario('intro', async ({ page, app, t, editor }) => {
  await app.open('/editor/spreadsheets/venues', { session: editor });
  await page.getByText(t('editor.spreadsheets.introTitle')).waitFor();
});

scenario('ready', async ({ page, app, t, editor }) => {
  await app.open('/editor/spreadsheets/venues', { session: editor });
  await chooseFiles(page, t('editor.spreadsheets.choose'), [
    createCsvFile([CSV_HEADER, ...CSV_ROWS]),
  ]);
  await page.getByText(t('editor.spreadsheets.outcomes.ready')).waitFor();
});

scenario('errors', async ({ page, app, t, editor }) => {
  const invalidRows = [
    'Музей ?зг?н;museum;osh_region;40,77;73,30;',
    'Цирк;цирк;bishkek;42,9;74,6;',
  ];
  await app.open('/editor/spreadsheets/venues', { session: editor });
  await chooseFiles(page, t('editor.spreadsheets.choose'), [
    createCsvFile([CSV_HEADER, ...CSV_ROWS, ...invalidRows]),
  ]);
  await page.getByText(t('editor.spreadsheets.outcomes.invalid')).waitFor();
});
