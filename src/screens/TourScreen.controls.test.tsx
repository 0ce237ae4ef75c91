import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useReducedMotion } from 'react-native-reanimated';
import { requestSignIn } from '@/stores/signInRequest';
import type { MemoryDeviceMotion } from '../../test/adapters/deviceMotion';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';
import { setAppState } from '../../test/appState';
import { getCameraView, getCanvasProps, openTour } from '../../test/tourScreen';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** In the 750 × 1334 test window, 293 dp is 30° at the initial zoom. */
function dragLeft(distance: number, velocity = 0) {
  act(() =>
    fireGestureHandler(getByGestureTestId('panorama-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance, velocityX: -velocity, velocityY: 0 },
    ]),
  );
}

function turnUprightPhone(deviceMotion: MemoryDeviceMotion, ...alphas: number[]) {
  act(() => alphas.forEach(alpha => deviceMotion.emitRotation({ alpha, beta: 90, gamma: 0 })));
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('gestures', () => {
  it('turns right when dragged left', async () => {
    await openTour();
    dragLeft(293);
    expect(getCameraView().yaw).toBeCloseTo(30, 1);
  });

  it('keeps turning after a fling', async () => {
    await openTour();
    dragLeft(0, 977);
    await waitFor(() => expect(getCameraView().yaw).toBeCloseTo(30, 1));
  });

  it('has no inertia with Reduce Motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await openTour();
    const animateRotation = jest.spyOn(getCanvasProps().camera, 'animateRotation');
    dragLeft(10, 977);
    expect(animateRotation).not.toHaveBeenCalled();
  });

  it('zooms in with a pinch', async () => {
    await openTour();
    act(() =>
      fireGestureHandler(getByGestureTestId('panorama-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
        { scale: 2 },
      ]),
    );
    expect(getCameraView().fieldOfView).toBeCloseTo(61.58);
  });

  it('dismisses the first-use hint on the first drag', async () => {
    await openTour();
    const hint = screen.getByText(/^Drag to look around/);
    dragLeft(10);
    expect(hint).not.toBeOnTheScreen();
  });
});

describe('alternatives to gestures', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

  it.each([
    ['Turn left', { yaw: -30 }],
    ['Turn right', { yaw: 30 }],
    ['Look up', { pitch: 30 }],
    ['Look down', { pitch: -30 }],
    ['Zoom in', { fieldOfView: expect.closeTo(76.93) }],
    ['Zoom out', { fieldOfView: 120 }],
  ])('has a "%s" button', async (name, expectedView) => {
    await openTour();
    fireEvent.press(screen.getByRole('button', { name: 'Turn and zoom buttons' }));
    fireEvent.press(screen.getByRole('button', { name }));
    expect(getCameraView()).toMatchObject(expectedView);
  });

  it('turns with a screen reader action', async () => {
    await openTour();
    fireEvent(screen.getByLabelText('360° panorama: Entrance'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Turn right' },
    });
    expect(getCameraView().yaw).toBe(30);
  });
});

describe('gyroscope', () => {
  it('adds the turn of the phone to a drag', async () => {
    const { adapters } = await openTour();
    turnUprightPhone(adapters.deviceMotion, 200, 190);
    dragLeft(293);
    turnUprightPhone(adapters.deviceMotion, 185);
    expect(getCameraView().yaw).toBeCloseTo(45, 1);
  });

  it('does not jump when switched on after the phone has turned', async () => {
    const { adapters } = await openTour();
    turnUprightPhone(adapters.deviceMotion, 0);
    fireEvent.press(screen.getByRole('switch', { name: 'Gyroscope' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Gyroscope' }));
    turnUprightPhone(adapters.deviceMotion, 120);
    expect(getCameraView().yaw).toBe(0);
  });

  it('stops the sensors when switched off', async () => {
    const { adapters } = await openTour();
    turnUprightPhone(adapters.deviceMotion, 0);
    fireEvent.press(screen.getByRole('switch', { name: 'Gyroscope' }));
    expect(adapters.deviceMotion.isRunning()).toBe(false);
  });

  it('starts off with Reduce Motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const { adapters } = await openTour();
    turnUprightPhone(adapters.deviceMotion, 0, 20);
    expect(screen.getByRole('switch', { name: 'Gyroscope' })).not.toBeChecked();
    expect(getCameraView().yaw).toBe(0);
  });

  it('leaves the sensors off on a phone without a gyroscope', async () => {
    const adapters = createMemoryAdapters();
    adapters.deviceMotion.isAvailable = async () => false;
    await openTour({ adapters });
    expect(adapters.deviceMotion.isRunning()).toBe(false);
  });

  describe('with readings whose angles are all null', () => {
    beforeEach(async () => {
      const { adapters } = await openTour();
      act(() => adapters.deviceMotion.emitRotation({ alpha: null, beta: null, gamma: null }));
    });

    it('leaves the camera unchanged', () => {
      expect(getCameraView()).toEqual({ yaw: 0, pitch: 0, fieldOfView: 100 });
    });

    it('hides the switch', () => {
      expect(screen.queryByRole('switch')).toBeNull();
    });

    it('still turns by dragging', () => {
      dragLeft(293);
      expect(getCameraView().yaw).toBeCloseTo(30, 1);
    });
  });
});

describe('pausing', () => {
  it('stops the renderer and the sensors in the background', async () => {
    const { adapters } = await openTour();
    await setAppState('background');
    expect(getCanvasProps().isPaused).toBe(true);
    expect(adapters.deviceMotion.isRunning()).toBe(false);
  });

  it('resumes in the foreground without a jump', async () => {
    const { adapters } = await openTour();
    turnUprightPhone(adapters.deviceMotion, 0);
    await setAppState('background');
    await setAppState('active');
    turnUprightPhone(adapters.deviceMotion, 120, 110);
    expect(getCameraView().yaw).toBeCloseTo(10);
  });

  it('stops the sensors under another screen', async () => {
    const { adapters } = await openTour();
    await act(async () => void requestSignIn());
    expect(adapters.deviceMotion.isRunning()).toBe(false);
  });
});
