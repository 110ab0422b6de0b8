import NetInfo from '@react-native-community/netinfo';
import { createPhoneConnectivity } from './phoneConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('probes our API instead of a Google host', () => {
  createPhoneConnectivity('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});

test.each([
  ['a reachable API', { type: 'cellular', isConnected: true, isInternetReachable: true }, true],
  ['a pending probe', { type: 'wifi', isConnected: true, isInternetReachable: null }, true],
  ['an unknown state', { type: 'unknown', isConnected: null, isInternetReachable: false }, true],
  ['a signal without data', { type: 'cellular', isConnected: true, isInternetReachable: false }, false],
  ['flight mode', { type: 'none', isConnected: false, isInternetReachable: false }, false],
])('decides whether the phone is online with %s', (_description, state, isOnline) => {
  const listener = jest.fn();
  createPhoneConnectivity('https://api.test').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
