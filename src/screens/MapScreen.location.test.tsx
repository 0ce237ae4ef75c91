import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { showRegionOnMap } from '@/stores/mapFilters';
import { setAppState } from '../../test/appState';
import { emitFix, grantLocation, mockDevice } from '../../test/expoLocation';
import { getMap, renderMapScreen } from '../../test/mapScreen';
import { pressButton } from '../../test/userActions';

const OSH = { lat: 40.5283, lon: 72.7985 };
const BERLIN = { lat: 52.52, lon: 13.405 };
const BISHKEK_CAMERA = { text: /^42\.87\d+, 74\.60\d+/ };
const OSH_CAMERA = { text: '40.5283, 72.7985, zoom 15' };

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('at startup', () => {
  it.each([
    ['never arrives', null],
    ['is in Berlin', BERLIN],
  ])('stays on Bishkek when the fix %s', async (_, fix) => {
    grantLocation(fix);

    await renderMapScreen();

    expect(getMap()).toHaveAccessibilityValue(BISHKEK_CAMERA);
  });

  it('moves to a fix in Kyrgyzstan', async () => {
    grantLocation(null);
    await renderMapScreen();

    act(() => emitFix(OSH));

    expect(getMap()).toHaveAccessibilityValue(OSH_CAMERA);
  });

  it('ignores a fix that arrives after 5 s', async () => {
    grantLocation(null);
    await renderMapScreen();

    act(() => jest.advanceTimersByTime(5000));
    act(() => emitFix(OSH));

    expect(getMap()).toHaveAccessibilityValue(BISHKEK_CAMERA);
  });

  it('prefers a region chosen beforehand to a fix', async () => {
    grantLocation(OSH);
    showRegionOnMap('naryn');

    await renderMapScreen();

    expect(getMap()).toHaveAccessibilityValue({ text: '40.8231, 75.2887, zoom 15' });
  });

  it('ignores a fix that arrives after a venue was selected', async () => {
    grantLocation(null);
    await renderMapScreen();

    await pressButton('History Museum, Museum');
    act(() => emitFix(OSH));

    expect(getMap()).toHaveAccessibilityValue(BISHKEK_CAMERA);
  });
});

describe('the locate button', () => {
  const GRANTED = { granted: true, canAskAgain: true };

  it('moves to the user after the explanation and the system prompt', async () => {
    Object.assign(mockDevice, { promptResult: GRANTED, lastFix: OSH });
    await renderMapScreen();

    await pressButton('My location');
    await pressButton('Continue');

    expect(getMap()).toHaveAccessibilityValue(OSH_CAMERA);
  });

  it('shows no system prompt when the explanation is declined', async () => {
    mockDevice.promptResult = GRANTED;
    await renderMapScreen();

    await pressButton('My location');
    await pressButton('Not now');

    expect(mockDevice.permission.granted).toBe(false);
  });

  it('opens the settings when access is blocked, and moves to the user on return', async () => {
    mockDevice.permission = { granted: false, canAskAgain: false };
    await renderMapScreen();

    await pressButton('My location');
    await pressButton(/Open settings/i);
    await setAppState('background');
    grantLocation(OSH);
    await setAppState('active');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(getMap()).toHaveAccessibilityValue(OSH_CAMERA);
  });

  it('says when the location service is off', async () => {
    grantLocation(null);
    mockDevice.isServiceEnabled = false;
    await renderMapScreen();

    await pressButton('My location');

    expect(await screen.findByText('Turn on location on your phone')).toBeOnTheScreen();
  });

  it('says when the user is abroad', async () => {
    grantLocation(BERLIN);
    await renderMapScreen();

    await pressButton('My location');

    expect(await screen.findByText('You are outside Kyrgyzstan')).toBeOnTheScreen();
  });
});

it('stops watching the position in the background', async () => {
  grantLocation(OSH);
  await renderMapScreen();
  expect(mockDevice.watchers.size).toBe(1);

  await setAppState('background');

  expect(mockDevice.watchers.size).toBe(0);
});
