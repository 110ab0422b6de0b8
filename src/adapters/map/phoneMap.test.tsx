import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';
import { createPhoneMap } from './phoneMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return function MockMapView({ ref }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return null;
  };
});

const REGION = { latitude: 37.5, longitude: 127, latitudeDelta: 1, longitudeDelta: 1 };
const { MapView } = createPhoneMap(true);
const getNativeProps = () => screen.UNSAFE_getByType(NativeMapView).props;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
])('on %s with hasGoogleMapsKey=%s, isAvailable is %s', (platform, hasGoogleMapsKey, isAvailable) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createPhoneMap(hasGoogleMapsKey).isAvailable).toBe(isAvailable);
});

test('moves when the numbers of the region change, and not for an equal object', () => {
  render(<MapView region={REGION} />);
  act(() => getNativeProps().onMapReady());
  mockAnimateToRegion.mockClear();

  screen.rerender(<MapView region={{ ...REGION }} />);
  screen.rerender(<MapView region={{ ...REGION, latitude: 35 }} />);

  expect(mockAnimateToRegion.mock.calls).toEqual([[{ ...REGION, latitude: 35 }, expect.any(Number)]]);
});

test('a press picks a point unless it was on a marker', () => {
  const onPress = jest.fn();
  render(<MapView region={REGION} onPress={onPress} />);

  getNativeProps().onPress({ nativeEvent: { action: 'marker-press', coordinate: { latitude: 1, longitude: 1 } } });
  getNativeProps().onPress({ nativeEvent: { coordinate: { latitude: 2, longitude: 2 } } });

  expect(onPress.mock.calls).toEqual([[{ latitude: 2, longitude: 2 }]]);
});
