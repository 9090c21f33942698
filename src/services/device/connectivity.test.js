import NetInfo from '@react-native-community/netinfo';
import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

// The module configures NetInfo on import, and Jest clears recorded calls before each test.
const [configuration] = NetInfo.configure.mock.lastCall;

test('turns off the reachability requests to an outside host', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the NetInfo state isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce(notify => notify({ isConnected }));

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
