import { DeviceMotion } from 'expo-sensors';
import { nativeDeviceMotion } from './deviceMotion';

function subscribe() {
  const listener = jest.fn();
  const remove = jest.fn();
  const addListener = DeviceMotion.addListener as jest.Mock;
  addListener.mockReturnValue({ remove });
  const unsubscribe = nativeDeviceMotion.subscribe(listener);
  return { listener, remove, unsubscribe, emit: addListener.mock.lastCall[0] };
}

it('converts the angles from radians to degrees', () => {
  const { listener, emit } = subscribe();
  emit({ rotation: { alpha: 0, beta: 0, gamma: 0, timestamp: 1 } });
  emit({ rotation: { alpha: Math.PI, beta: Math.PI / 2, gamma: -Math.PI / 4, timestamp: 2 } });
  expect(listener.mock.calls).toEqual([[{ alpha: 180, beta: 90, gamma: -45 }]]);
});

it('ignores a measurement without a rotation', () => {
  const { listener, emit } = subscribe();
  emit({ interval: 15 });
  expect(listener).not.toHaveBeenCalled();
});

it('ignores the rotation that Android repeats from the previous subscription', () => {
  const { listener, emit } = subscribe();
  emit({ rotation: { alpha: 1, beta: 1, gamma: 1, timestamp: 7 } });
  emit({ rotation: { alpha: 1, beta: 1, gamma: 1, timestamp: 7 } });
  expect(listener).not.toHaveBeenCalled();
});

it('stops the sensors on unsubscribe', () => {
  const { remove, unsubscribe } = subscribe();
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
