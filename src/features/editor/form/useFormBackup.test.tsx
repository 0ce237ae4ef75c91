import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { startSession } from '@/stores/session';
import { matchPath, mockApi } from '../../../../test/api';
import { resetAppState, setAppState } from '../../../../test/appState';
import { mockUpdate, saveRecord } from '../../../../test/editorArea';
import { createSession } from '../../../../test/factories/accounts';
import { createEditorEvent, createEditorVenue } from '../../../../test/factories/editorRecords';
import { renderWithProviders } from '../../../../test/render';
import { fillField } from '../../../../test/userActions';
import { EventForm } from '../event/EventForm';
import { VenueForm } from '../venue/VenueForm';

const RESTORED_MESSAGE = 'Your unsaved changes are back';
const venue = createEditorVenue();

beforeEach(() => startSession(createSession({ role: 'editor' })));

/** Keeps the device's storage as it is now, since an ended process runs no cleanup. */
async function endProcess() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
  resetAppState();
}

async function editVenueInBackground() {
  await renderWithProviders(<VenueForm venue={venue} />);
  await fillField('Name', 'Музей истории');
  await setAppState('background');
}

async function endProcessInDuplicate() {
  await renderWithProviders(<EventForm event={createEditorEvent()} isDuplicate />);
  await fillField('Title', 'Вечер комуза');
  await setAppState('background');
  await endProcess();
}

it('restores the input after the system ends the app in the background', async () => {
  await editVenueInBackground();
  await endProcess();

  await renderWithProviders(<VenueForm venue={venue} />);

  await screen.findByText(RESTORED_MESSAGE);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Музей истории');
});

it('saves restored input against the version that it was typed on', async () => {
  await editVenueInBackground();
  await endProcess();
  mockUpdate('venues', venue);

  await renderWithProviders(<VenueForm venue={{ ...venue, version: 2 }} />);

  await screen.findByText(RESTORED_MESSAGE);
  expect(await saveRecord('/editor/venues/v1')).toMatchObject({ version: 1 });
});

it('keeps no backup once the app is in the foreground again', async () => {
  await editVenueInBackground();
  await setAppState('active');
  await endProcess();

  await renderWithProviders(<VenueForm venue={venue} />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Исторический музей');
});

it('restores nothing into the form of another record', async () => {
  await editVenueInBackground();
  await endProcess();

  await renderWithProviders(<VenueForm venue={{ ...venue, id: 'v2' }} />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Исторический музей');
});

it('restores a new event with the name of its venue', async () => {
  await endProcessInDuplicate();
  mockApi.onGet(matchPath('/editor/venues/v1')).reply(200, venue);

  await renderWithProviders(<EventForm event={null} isDuplicate={false} />);

  expect(await screen.findByRole('button', { name: 'Place: History Museum' })).toBeOnTheScreen();
});

it('restores nothing into a new duplicate', async () => {
  await endProcessInDuplicate();

  await renderWithProviders(<EventForm event={createEditorEvent()} isDuplicate />);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Komuz Evening');
});
