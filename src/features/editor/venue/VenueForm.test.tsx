import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorBody, getRequests, matchPath, mockApi, setOffline } from '../../../../test/api';
import { mockUpdate, saveRecord } from '../../../../test/editorArea';
import { stubPickedImages } from '../../../../test/expoImagePicker';
import { createEditorVenue } from '../../../../test/factories/editorRecords';
import { renderWithProviders } from '../../../../test/render';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';
import { VenueForm } from './VenueForm';

const PATH = '/editor/venues/v1';

function renderForm(overrides = {}) {
  const venue = createEditorVenue(overrides);
  mockUpdate('venues', venue);
  return renderWithProviders(<VenueForm venue={venue} />);
}

describe('language tabs', () => {
  it('show the Russian text beside a translation', async () => {
    await renderForm();
    await pressControl('radio', /^Кыргызча/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Тарых музейи');
    expect(screen.getByText('RU: Исторический музей')).toBeOnTheScreen();
  });

  it('mark a language as incomplete once another has more text', async () => {
    await renderForm();
    await fillField('Address', 'Площадь Ала-Тоо');

    expect(await screen.findByRole('radio', { name: 'English: incomplete' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Русский: complete' })).toBeOnTheScreen();
  });

  it('open Russian when publishing lacks the Russian name', async () => {
    await renderForm({ status: 'draft', name: { ru: '', ky: '', en: 'Museum' } });
    await pressControl('radio', /^English/);
    await pressButton('Publish');

    expect(await screen.findByText('Publishing needs the Russian name')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Русский: has an error' })).toBeChecked();
  });

  it('open the language of a field that the server refuses', async () => {
    await renderForm();
    const fields = [{ field: 'address.ky', code: 'invalid_format', message: '' }];
    mockApi.onPut(matchPath(PATH)).reply(422, createErrorBody('invalid_input', { fields }));
    await pressButton('Save');

    expect(await screen.findByText('The format is wrong')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Кыргызча/ })).toBeChecked();
  });
});

it('saves a draft as a draft after publishing it was refused', async () => {
  await renderForm({ status: 'draft', name: { ru: '', ky: '', en: 'Museum' } });
  await pressButton('Publish');
  await screen.findByText('Publishing needs the Russian name');

  expect(await saveRecord(PATH)).toMatchObject({ status: 'draft' });
});

it('names every missing field of a new venue at once', async () => {
  await renderWithProviders(<VenueForm venue={null} />);
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  expect(screen.getByText('Place the pin, or type the coordinates')).toBeOnTheScreen();
  expect(screen.getAllByText('Choose one')).toHaveLength(2);
});

it('fills the coordinate fields from the pin', async () => {
  await renderForm();
  fireEvent(screen.getByLabelText('Map for placing the pin'), 'pinChange', {
    lat: 40.12345678,
    lon: 72.5,
  });

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('40.123457');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('72.5');
});

it('joins the lines of a pasted name', async () => {
  await renderForm();
  await fillField('Name', 'Музей\r\nистории');

  expect(await saveRecord(PATH)).toMatchObject({ name: { ru: 'Музей истории' } });
});

it('keeps the line breaks of a description', async () => {
  await renderForm();
  await fillField('Description', 'Зал 1\nЗал 2');

  expect(await saveRecord(PATH)).toMatchObject({ description: { ru: 'Зал 1\nЗал 2' } });
});

it('sends one alias for each line', async () => {
  await renderForm();
  await fillField('Other names for search', ' Музей Ленина \n\nГИМ');

  expect(await saveRecord(PATH)).toMatchObject({ searchAliases: ['Музей Ленина', 'ГИМ'] });
});

it('says "Needs connection" instead of saving while offline', async () => {
  await renderForm();
  setOffline(true);
  await pressButton('Save');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(getRequests('put', PATH)).toEqual([]);
});

describe('photos', () => {
  async function addPhotos(...uris: string[]) {
    stubPickedImages(uris.map(uri => ({ uri })));
    await pressButton('Add photo');
  }

  it.each([
    ['Make it the cover', ['c', 'a', 'b']],
    ['Move earlier', ['a', 'c', 'b']],
    ['Delete', ['a', 'b']],
  ])('are saved in their order after "%s" on the last one', async (action, expectedKeys) => {
    await renderForm({ photoKeys: ['a', 'b', 'c'] });
    await pressButton('Photo 3 of 3');
    await pressButton(action);

    expect(await saveRecord(PATH)).toMatchObject({ photoKeys: expectedKeys });
  });

  it('are appended in the order of their selection', async () => {
    await renderForm({ photoKeys: ['a'] });
    const keys = ['b', 'c'];
    mockApi.onPost(matchPath('/media')).reply(() => [201, { key: keys.shift() }]);
    await addPhotos('b.jpg', 'c.jpg');
    await screen.findByRole('button', { name: 'Photo 3 of 3' });

    expect(await saveRecord(PATH)).toMatchObject({ photoKeys: ['a', 'b', 'c'] });
  });

  it('show the error of one that the server no longer has', async () => {
    await renderForm({ photoKeys: ['a', 'b'] });
    const fields = [{ field: 'photoKeys.1', code: 'not_found' as const }];
    mockApi.onPut(matchPath(PATH)).reply(422, createErrorBody('invalid_input', { fields }));
    await pressButton('Save');

    expect(await screen.findByText('Not found. Choose it again.')).toBeOnTheScreen();
  });

  it('block saving while an upload has failed', async () => {
    await renderForm();
    mockApi.onPost(matchPath('/media')).reply(422, createErrorBody('invalid_image'));
    await addPhotos('a.jpg');
    await screen.findByText('The image is damaged');
    await pressButton('Save');

    expect(
      await screen.findByText('Wait for the images to upload, or remove them'),
    ).toBeOnTheScreen();
    expect(getRequests('put', PATH)).toEqual([]);
  });
});
