import {addEventListener, configure} from '@react-native-community/netinfo';
import {createNetwork} from '../network';

jest.mock('@react-native-community/netinfo', () => ({addEventListener: jest.fn(), configure: jest.fn()}));

const API_URL = 'https://api.example.com';

test("reachability is probed at the app's own server", () => {
  createNetwork(API_URL);

  expect(configure.mock.lastCall[0].reachabilityUrl).toBe(`${API_URL}/health`);
});

test('a server error does not mean that the phone is offline', async () => {
  createNetwork(API_URL);

  expect(await configure.mock.lastCall[0].reachabilityTest({status: 503})).toBe(true);
});

test.each([
  {isConnected: true, isInternetReachable: true, isOffline: false},
  {isConnected: true, isInternetReachable: null, isOffline: false},
  {isConnected: null, isInternetReachable: null, isOffline: false},
  {isConnected: true, isInternetReachable: false, isOffline: true},
  {isConnected: false, isInternetReachable: null, isOffline: true},
])('connected $isConnected and reachable $isInternetReachable gives offline $isOffline', ({isOffline, ...state}) => {
  const listener = jest.fn();
  createNetwork(API_URL).subscribe(listener);

  addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(isOffline);
});

test("subscribing returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  addEventListener.mockReturnValue(unsubscribe);

  expect(createNetwork(API_URL).subscribe(jest.fn())).toBe(unsubscribe);
});
