import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  NetInfo.addEventListener.mockImplementation((emitState) => emitState({ isConnected }));
  const listener = jest.fn();

  createNetwork().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
