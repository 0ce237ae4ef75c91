import { fireEvent, render, screen } from '@testing-library/react-native';
import { PinPickerMap } from './PinPickerMap';

const pin = { lat: 42.88, lon: 74.6 };
const pinMarker = {
  view: null,
  anchor: { x: 0.5, y: 1 },
  accessibilityLabel: 'Pin',
  appearanceKey: '',
};

it.each([
  ['Map', 'press'],
  ['Pin', 'dragEnd'],
])('reports the position of a %s %s event', (label, eventName) => {
  const onPinChange = jest.fn();
  render(
    <PinPickerMap
      accessibilityLabel="Map"
      camera={{ center: pin, zoom: 15 }}
      pin={pin}
      pinMarker={pinMarker}
      onPinChange={onPinChange}
    />,
  );
  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  fireEvent(screen.getByLabelText(label), eventName, {
    nativeEvent: { coordinate: { latitude: 40.5, longitude: 72.8 } },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 40.5, lon: 72.8 });
});
