import { fireEvent, render, screen } from '@testing-library/react-native';
import { LocationMap } from '../../src/services/native/LocationMap.jsx';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View aria-label="Map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const CENTER = { latitude: 23.8, longitude: 90.4 };

function createMarker(latitude, longitude) {
  return { id: `${latitude},${longitude}`, latitude, longitude };
}

function renderMap(props) {
  render(<LocationMap markers={[]} center={CENTER} {...props} />);
  return screen.getByLabelText('Map');
}

test('shows the centre when there is no marker', () => {
  expect(renderMap().props.region).toEqual({
    latitude: 23.8,
    longitude: 90.4,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
});

test('keeps every marker in view', () => {
  const markers = [createMarker(22, 91), createMarker(24, 90)];
  expect(renderMap({ markers }).props.region).toEqual({
    latitude: 23,
    longitude: 90.5,
    latitudeDelta: 4,
    longitudeDelta: 2,
  });
});

test('limits the region to the globe', () => {
  const markers = [createMarker(-50, -122), createMarker(50, 90)];
  expect(renderMap({ markers }).props.region).toMatchObject({
    latitudeDelta: 180,
    longitudeDelta: 360,
  });
});

test('reports the coordinates of a tap', () => {
  const onPick = jest.fn();
  fireEvent.press(renderMap({ onPick }), {
    nativeEvent: { coordinate: { latitude: 23.99, longitude: 90.38 } },
  });
  expect(onPick).toHaveBeenCalledWith({ latitude: 23.99, longitude: 90.38 });
});

test('follows a picked marker without changing the zoom', () => {
  const onPick = jest.fn();
  fireEvent(renderMap({ onPick }), 'mapReady');
  screen.rerender(
    <LocationMap
      markers={[createMarker(22, 91)]}
      center={CENTER}
      onPick={onPick}
    />,
  );
  expect(mockAnimateCamera).toHaveBeenLastCalledWith({
    center: { latitude: 22, longitude: 91 },
  });
});
