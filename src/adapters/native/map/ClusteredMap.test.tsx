import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import type { ClusteredMapProps, MapMarker, MapPoint } from '@/adapters/map';
import { mapCommands } from '../../../../test/reactNativeMaps';
import { ClusteredMap } from './ClusteredMap';

const camera = { center: { lat: 42.88, lon: 74.6 }, zoom: 15 };
const closerRegion = {
  latitude: 42.88,
  longitude: 74.6,
  latitudeDelta: 0.02,
  longitudeDelta: 0.0161,
};

/** Returns points in rows of ten, far enough apart not to cluster at zoom 15. */
function createPoints(ids: string[]): MapPoint[] {
  return ids.map((id, index) => ({
    id,
    lat: 42.88 + Math.floor(index / 10) * 0.003,
    lon: 74.587 + (index % 10) * 0.003,
  }));
}

function createMarker(accessibilityLabel: string, appearanceKey = ''): MapMarker {
  return { view: null, anchor: { x: 0.5, y: 0.5 }, accessibilityLabel, appearanceKey };
}

function TestMap(props: Partial<ClusteredMapProps<MapPoint>> & { points: MapPoint[] }) {
  return (
    <ClusteredMap
      accessibilityLabel="Map"
      camera={camera}
      padding={{ top: 160, bottom: 180 }}
      createPointMarker={point => createMarker(point.id)}
      createClusterMarker={points =>
        createMarker(
          points
            .map(point => point.id)
            .sort()
            .join('+'),
        )
      }
      selection={null}
      userCoordinates={null}
      isFocused
      onZoomChange={() => {}}
      onPress={() => {}}
      {...props}
    />
  );
}

const getMap = () => screen.getByLabelText('Map');
const getMarkers = () => screen.queryAllByRole('button');
const getMarkerLabels = () =>
  getMarkers()
    .map(marker => marker.props.accessibilityLabel)
    .sort();
const isTracking = () => getMarkers().some(marker => marker.props.tracksViewChanges);

function renderReadyMap(element: React.ReactElement) {
  render(element);
  fireEvent(getMap(), 'mapReady');
}

const manyPoints = createPoints(Array.from({ length: 600 }, (_, index) => `venue-${index}`));
const onePoint = createPoints(['museum']);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('uses the Google provider and keeps its logo clear of the controls', () => {
  render(<TestMap points={[]} />);

  expect(getMap()).toHaveProp('provider', 'google');
  expect(getMap()).toHaveProp('mapPadding', { top: 160, bottom: 180, left: 0, right: 0 });
});

it('adds no marker before the map is ready', () => {
  render(<TestMap points={onePoint} />);

  expect(getMarkers()).toEqual([]);
});

it('removes the markers while another screen covers the map', () => {
  renderReadyMap(<TestMap points={manyPoints} />);

  screen.rerender(<TestMap points={manyPoints} isFocused={false} />);

  expect(getMarkers()).toEqual([]);
});

it('stops tracking view changes once 600 venues have settled', () => {
  renderReadyMap(<TestMap points={manyPoints} />);
  expect(isTracking()).toBe(true);

  act(() => jest.runOnlyPendingTimers());

  expect(isTracking()).toBe(false);
});

it('takes a new snapshot when the appearance of a marker changes', () => {
  renderReadyMap(<TestMap points={onePoint} />);
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(<TestMap points={onePoint} createPointMarker={() => createMarker('', 'new')} />);

  expect(isTracking()).toBe(true);
});

it('keeps the cluster index when the same venues render with a selection', () => {
  const getIndex = () =>
    screen.UNSAFE_getByProps({ spiralEnabled: false }).props.superClusterRef.current;
  renderReadyMap(<TestMap points={manyPoints} />);
  const index = getIndex();

  const selection = { position: manyPoints[0], marker: createMarker('selected') };
  screen.rerender(<TestMap points={manyPoints} selection={selection} />);

  expect(index.points).toHaveLength(600);
  expect(getIndex()).toBe(index);
});

it('draws the selection in place of its point', () => {
  const selection = { position: onePoint[0], marker: createMarker('selected') };

  renderReadyMap(<TestMap points={onePoint} selection={selection} />);

  expect(getMarkerLabels()).toEqual(['selected']);
});

it('gives three venues at one coordinate to one cluster marker at the maximum zoom', () => {
  const points = ['a', 'b', 'c'].map(id => ({ id, ...camera.center }));

  renderReadyMap(<TestMap points={points} camera={{ ...camera, zoom: 19 }} />);

  expect(getMarkerLabels()).toEqual(['a+b+c']);
});

describe('after filtering 4 theaters from 6 museums, then zooming', () => {
  const points = createPoints(['m1', 'm2', 'm3', 't1', 't2', 'm4', 't3', 't4', 'm5', 'm6']);
  const theaters = points.filter(point => point.id.startsWith('t'));

  function filterAndZoom(onCommit = () => {}) {
    screen.rerender(
      <Profiler id="map" onRender={onCommit}>
        <TestMap points={theaters} />
      </Profiler>,
    );
    fireEvent(getMap(), 'regionChangeComplete', closerRegion);
  }

  beforeEach(() => {
    renderReadyMap(
      <Profiler id="map" onRender={() => {}}>
        <TestMap points={points} />
      </Profiler>,
    );
  });

  it('has exactly the 4 markers in every render', () => {
    const renders = new Set<string>();

    filterAndZoom(() => renders.add(getMarkerLabels().join()));

    expect([...renders]).toEqual(['t1,t2,t3,t4']);
  });

  it('remounts none of them', () => {
    act(() => jest.runOnlyPendingTimers());

    filterAndZoom();

    expect(isTracking()).toBe(false);
  });
});

it('drops a cluster of removed points in the render before the index is rebuilt', () => {
  const createClusterMarker = jest.fn(() => createMarker('cluster'));
  renderReadyMap(<TestMap points={['a', 'b'].map(id => ({ id, ...camera.center }))} />);

  screen.rerender(<TestMap points={onePoint} createClusterMarker={createClusterMarker} />);

  expect(createClusterMarker).not.toHaveBeenCalled();
});

it('animates to a new camera', () => {
  renderReadyMap(<TestMap points={onePoint} />);

  screen.rerender(<TestMap points={onePoint} camera={{ center: { lat: 40, lon: 72 }, zoom: 9 }} />);

  expect(mapCommands.animateCamera).toHaveBeenLastCalledWith(
    { center: { latitude: 40, longitude: 72 }, zoom: 9 },
    { duration: 320 },
  );
});

it('reports the zoom level of the visible region', () => {
  const onZoomChange = jest.fn();
  renderReadyMap(<TestMap points={onePoint} onZoomChange={onZoomChange} />);

  fireEvent(getMap(), 'regionChangeComplete', closerRegion);

  expect(onZoomChange).toHaveBeenCalledWith(16);
});
