import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createErrorBody, matchPath, mockApi } from '../../../../test/api';
import { mockUpdate, saveRecord } from '../../../../test/editorArea';
import {
  createEditorTour,
  createEditorVenue,
  createNamedScene,
} from '../../../../test/factories/editorRecords';
import { createText } from '../../../../test/factories/venues';
import { renderWithProviders } from '../../../../test/render';
import { pressButton } from '../../../../test/userActions';
import { TourForm } from './TourForm';

const PATH = '/editor/tours/t1';

/** The hint appears once the panorama has loaded. */
const findAimHint = () =>
  screen.findByText('Drag to aim the hotspot', { includeHiddenElements: true });

async function renderForm(overrides = {}) {
  const tour = createEditorTour(overrides);
  mockUpdate('tours', tour);
  await renderWithProviders(<TourForm tour={tour} />);
  if (tour.scenes.length > 0) await findAimHint();
}

function rotateCamera(rotation: { yaw: number; pitch: number }) {
  act(() => screen.getByTestId('panorama-canvas').props.camera.rotate(rotation));
}

it('places a hotspot under the crosshair', async () => {
  await renderForm();
  rotateCamera({ yaw: 40, pitch: -10 });
  await pressButton('Place hotspot');

  expect((await saveRecord(PATH)).scenes[0].hotspots).toEqual([
    { toSceneId: 'Yard', yaw: 40, pitch: -10 },
  ]);
});

it('takes the opening direction from the current view', async () => {
  await renderForm();
  rotateCamera({ yaw: 200, pitch: 30 });
  await pressButton(/Start from this view/);

  expect((await saveRecord(PATH)).scenes[0].initialYaw).toBe(-160);
});

it('reorders scenes from the menu', async () => {
  await renderForm();
  await pressButton('Actions: Yard');
  await pressButton('Move up');

  expect((await saveRecord(PATH)).scenes).toMatchObject([{ id: 'Yard' }, { id: 'Hall' }]);
});

it('moves a scene that is dragged past the top to the first position', async () => {
  await renderForm();
  act(() =>
    fireGestureHandler(getByGestureTestId('Actions: Yard'), [
      { translationY: -300 },
      { translationY: -300 },
    ]),
  );

  expect((await saveRecord(PATH)).scenes).toMatchObject([{ id: 'Yard' }, { id: 'Hall' }]);
});

it('opens the scene whose title is missing', async () => {
  const untitledScene = createNamedScene('Yard', { title: { ru: '', ky: '', en: '' } });
  await renderForm({ scenes: [createNamedScene('Hall'), untitledScene] });
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scene title')).toHaveDisplayValue('');
});

it('refuses to publish without a scene', async () => {
  await renderForm({ status: 'draft', scenes: [] });
  await pressButton('Publish');

  expect(await screen.findByText('Publishing needs at least one scene')).toBeOnTheScreen();
});

it.each([
  ['another tour', 't2', 1],
  ['this tour', 't1', 0],
])('checks a venue that has %s before any save', async (_case, tourId, expectedErrorCount) => {
  const venue = createEditorVenue({ tourId, name: createText('Opera') });
  mockApi.onGet(matchPath('/editor/venues/v1')).reply(200, venue);
  await renderForm();
  await screen.findByRole('button', { name: 'Place: Opera' });

  expect(screen.queryAllByText('This place already has a tour')).toHaveLength(expectedErrorCount);
});

describe('after another editor replaced the second scene', () => {
  async function placeHotspotAndMerge() {
    const scenes = [createNamedScene('Hall'), createNamedScene('Roof')];
    mockApi.onGet(matchPath(PATH)).reply(200, createEditorTour({ version: 2, scenes }));
    mockApi.onPut(matchPath(PATH)).replyOnce(409, createErrorBody('stale_version'));
    await renderForm({ scenes: [createNamedScene('Hall'), createNamedScene('Yard')] });
    await pressButton('Place hotspot');
    await pressButton('Save');
    await pressButton('Combine changes');
    await screen.findByText('Combined. Check the form and save.');
    return saveRecord(PATH);
  }

  it('keeps that editor’s new scene', async () => {
    const { scenes } = await placeHotspotAndMerge();

    expect(scenes.map(scene => scene.id)).toEqual(['Hall', 'Roof']);
  });

  it('drops the hotspot to the removed scene', async () => {
    const { scenes } = await placeHotspotAndMerge();

    expect(scenes[0].hotspots).toEqual([]);
  });
});
