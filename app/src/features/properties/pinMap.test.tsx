import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { PinMap } from './components/PinMap';

test('dragging the pin reports its place; Android without a map key mounts no map', () => {
  const onMove = jest.fn();
  render(<PinMap pin={{ lat: 24.69, lon: 46.72 }} label="Pin" onMove={onMove} />);
  const markers = screen.UNSAFE_queryAllByType(Marker);
  for (const marker of markers) {
    const coordinate = { latitude: 24.12345678, longitude: 46.5 };
    fireEvent(marker, 'dragEnd', { nativeEvent: { coordinate } });
  }
  const isIos = Platform.OS === 'ios';
  expect(markers.map(({ props }) => props.draggable)).toEqual(isIos ? [true] : []);
  expect(onMove.mock.calls).toEqual(isIos ? [[{ lat: 24.123457, lon: 46.5 }]] : []);
});
