import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { pickDateTime } from '../../../../test/adapters/datePicker';
import { createErrorBody, createPage, getRequests, matchPath, mockApi } from '../../../../test/api';
import { mockUpdate, saveRecord } from '../../../../test/editorArea';
import {
  createEditorEvent,
  createEditorVenue,
  createListItem,
} from '../../../../test/factories/editorRecords';
import { renderWithProviders } from '../../../../test/render';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';
import { EventForm } from './EventForm';

const PATH = '/editor/events/e1';
const event = createEditorEvent();

function renderForm(isDuplicate = false) {
  mockUpdate('events', event);
  return renderWithProviders(<EventForm event={event} isDuplicate={isDuplicate} />);
}

it('sends no price for a free event, whatever was typed before', async () => {
  await renderForm();
  await fillField('Price, som', 'many');
  await pressControl('switch', 'Free entry');

  expect(await saveRecord(PATH)).toMatchObject({ isFree: true, priceKgs: null });
});

it('refuses an end before the start', async () => {
  await renderForm();
  pickDateTime('End time', '17:00');
  await pressButton('Save');

  expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
});

it('saves a duplicate as a new draft', async () => {
  mockApi.onPost(matchPath('/editor/events')).reply(201, { ...event, id: 'e2', status: 'draft' });
  await renderForm(true);
  await pressButton('Save');
  await screen.findByText('Saved');

  expect(getRequests('post', '/editor/events')).toMatchObject([
    { body: { title: { en: 'Komuz Evening' }, venueId: 'v1', status: 'draft' } },
  ]);
});

it('creates one record on a double tap', async () => {
  mockApi.onPost(matchPath('/editor/events')).reply(201, { ...event, id: 'e2', status: 'draft' });
  await renderForm(true);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(getRequests('post', '/editor/events')).toHaveLength(1);
});

it('updates the new record when a save is repeated after a lost response', async () => {
  mockApi.onPost(matchPath('/editor/events')).timeoutOnce();
  mockApi.onPost(matchPath('/editor/events')).reply(409, createErrorBody('stale_version'));
  mockApi.onPut(matchPath('/editor/events/.+')).reply(200, { ...event, status: 'draft' });
  await renderForm(true);
  await pressButton('Save');
  await screen.findByText('Can’t reach the server. Check your connection.');

  await pressButton('Save');

  await screen.findByText('Saved');
  const { recordId } = getRequests('post', '/editor/events')[0].query;
  expect(getRequests('put', `/editor/events/${recordId}`)).toMatchObject([
    { body: { version: 1 } },
  ]);
});

it('cancels the event after a confirmation', async () => {
  await renderForm();
  await pressButton('More actions');
  await pressButton('Cancel event');
  const dialog = await screen.findByLabelText('Cancel this event?');
  await userEvent.press(within(dialog).getByRole('button', { name: 'Cancel event' }));
  await screen.findByText('Event cancelled');

  expect(getRequests('put', PATH)).toMatchObject([{ body: { status: 'cancelled' } }]);
});

it('asks to save before it adds dates to an edited event', async () => {
  await renderForm();
  await fillField('Price, som', '700');
  await pressButton('Add dates');

  expect(await screen.findByText('Save the event first')).toBeOnTheScreen();
});

it('adds dates once the edit is saved', async () => {
  await renderForm();
  await fillField('Price, som', '700');
  await saveRecord(PATH);
  await pressButton('Add dates');

  expect(await screen.findByRole('button', { name: 'Create 1 event' })).toBeOnTheScreen();
});

it('warns when the picked venue is not published', async () => {
  mockApi
    .onGet(matchPath('/editor/venues'))
    .reply(200, createPage([createListItem({ id: 'v2', status: 'draft' })]));
  await renderForm();
  await pressButton('Place: Philharmonic');
  await pressButton(/History Museum/);

  expect(screen.getByText(/This place isn’t published/)).toBeOnTheScreen();
});

it('warns when the venue of a saved event is not published', async () => {
  mockApi
    .onGet(matchPath('/editor/venues/v1'))
    .reply(200, createEditorVenue({ status: 'unpublished' }));
  await renderForm();

  expect(await screen.findByText(/This place isn’t published/)).toBeOnTheScreen();
});
