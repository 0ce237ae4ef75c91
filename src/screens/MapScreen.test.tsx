import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { showRegionOnMap } from '@/stores/mapFilters';
import { createErrorBody, createPage, matchPath, mockApi } from '../../test/api';
import { grantLocation } from '../../test/expoLocation';
import { createText, createVenueSummary } from '../../test/factories/venues';
import {
  getMap,
  getMarkerLabels,
  getRows,
  museum,
  opera,
  renderMapScreen,
} from '../../test/mapScreen';
import { renderApp, renderWithProviders } from '../../test/render';
import { installLargeText } from '../../test/textSize';
import { pressButton, pressControl } from '../../test/userActions';
import { MapScreen } from './MapScreen';

describe('filters', () => {
  it('keeps only the markers of the selected type', async () => {
    await renderMapScreen();

    await userEvent.press(screen.getByRole('radio', { name: 'Theaters' }));

    expect(getMarkerLabels()).toEqual(['Opera, Theater']);
  });

  it('clears the type on a second tap of its chip', async () => {
    await renderMapScreen();

    await userEvent.press(screen.getByRole('radio', { name: 'Theaters' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Theaters' }));

    expect(getMarkerLabels()).toHaveLength(3);
  });

  it('frames a region that was chosen before the map opened', async () => {
    showRegionOnMap('naryn');
    await renderMapScreen();

    expect(getMarkerLabels()).toEqual(['Tash Rabat, Monument']);
    expect(getMap()).toHaveAccessibilityValue({ text: '40.8231, 75.2887, zoom 15' });
  });

  it('frames the same region again when it is chosen again', async () => {
    await renderMapScreen();
    act(() => showRegionOnMap('bishkek'));
    await pressButton('Opera, Theater');

    act(() => showRegionOnMap('bishkek'));

    expect(getMap()).toHaveAccessibilityValue({ text: '42.8777, 74.6083, zoom 15' });
  });

  it('offers to reset filters that match nothing', async () => {
    await renderMapScreen();
    await userEvent.press(screen.getByRole('radio', { name: 'Galleries' }));
    await pressButton(/Places/);

    await pressButton('Reset filters');

    expect(getMarkerLabels()).toHaveLength(3);
  });
});

describe('preview card', () => {
  it('shows the type, name, rating and distance', async () => {
    grantLocation({ lat: 42.8737, lon: 74.6038 });
    await renderMapScreen();

    await pressButton('History Museum, Museum');

    expect(screen.getByLabelText('Selected place')).toHaveTextContent(
      /^MuseumHistory Museum4\.8 · 214 reviews · 440\sm/,
    );
  });

  it('closes on a tap on the map', async () => {
    await renderMapScreen();
    await pressButton('History Museum, Museum');

    fireEvent(getMap(), 'touchEnd');

    expect(screen.queryByLabelText('Selected place')).not.toBeOnTheScreen();
  });

  it('closes when a chip excludes its venue', async () => {
    await renderMapScreen();
    await pressButton('History Museum, Museum');

    await userEvent.press(screen.getByRole('radio', { name: 'Theaters' }));

    expect(screen.queryByLabelText('Selected place')).not.toBeOnTheScreen();
  });
});

describe('list', () => {
  it('sorts by the distance from the user', async () => {
    grantLocation({ lat: 41.4287, lon: 75.9929 });
    await renderMapScreen();

    await pressButton(/Nearby/);

    const [first, second, third] = getRows();
    expect(first).toHaveTextContent(/90\skmTash Rabat/);
    expect(second).toHaveTextContent(/Opera/);
    expect(third).toHaveTextContent(/History Museum/);
  });

  it('shows the region instead of the distance without location', async () => {
    await renderMapScreen([opera]);

    await pressButton(/Places/);

    expect(getRows()[0]).toHaveTextContent('TheaterBishkekOperaNo reviews yet');
  });

  it('lists all three venues at one coordinate on a tap', async () => {
    const neighbors = ['Library', 'Studio'].map(name =>
      createVenueSummary({ name: createText(name) }),
    );
    await renderMapScreen([museum, opera, ...neighbors]);

    await pressButton('Group of 3 places');

    expect(screen.getByText('At this spot')).toBeOnTheScreen();
    expect(getRows()).toHaveLength(3);
  });

  it('centers the map on the venues at one coordinate', async () => {
    await renderMapScreen([0, 1].map(() => createVenueSummary({ lat: 42.88, lon: 74.61 })));

    await pressButton('Group of 2 places');

    expect(getMap()).toHaveAccessibilityValue({ text: '42.8800, 74.6100, zoom 15' });
  });

  it('closes when another screen shows a region on the map', async () => {
    mockApi.onGet(matchPath('/venues')).reply(200, createPage([opera]));
    await renderApp('Tabs');
    await pressButton(/Places/);
    await pressControl('tab', 'Heritage');

    act(() => showRegionOnMap('bishkek'));
    await pressControl('tab', 'Map');

    expect(screen.getByRole('button', { name: 'Places: 1' })).toBeCollapsed();
  });

  it('is unmounted while it is collapsed under another tab', async () => {
    mockApi.onGet(matchPath('/venues')).reply(200, createPage([museum]));
    await renderApp('Tabs');
    await screen.findByRole('button', { name: 'Places: 1' });

    await pressControl('tab', 'Heritage');

    await waitFor(() =>
      expect(screen.queryByLabelText('Places: 1', { includeHiddenElements: true })).toBeNull(),
    );
  });

  it('opens by itself to say that nothing is published', async () => {
    await renderMapScreen([]);

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });

  it('loads the markers on Retry after a failure', async () => {
    mockApi.onGet(matchPath('/venues')).replyOnce(500, createErrorBody('internal_error'));
    mockApi.onGet(matchPath('/venues')).reply(200, createPage([opera]));
    await renderWithProviders(<MapScreen />);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Opera, Theater' })).toBeOnTheScreen();
  });
});

describe('in large text', () => {
  installLargeText();

  it('keeps Route on the preview card', async () => {
    await renderMapScreen();
    await pressButton('History Museum, Museum');

    await pressButton('Route');

    expect(await screen.findByText('Get directions')).toBeOnTheScreen();
  });
});
