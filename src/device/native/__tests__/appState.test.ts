import { AppState } from 'react-native';

import { appState } from '../appState';

function recordVisibilities(statuses) {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  statuses.forEach((status) => emitStatus(status));
  return listener.mock.calls.flat();
}

it('reports nothing for the inactive status that Face ID causes', () => {
  expect(recordVisibilities(['inactive', 'active'])).toEqual([]);
});

it('reports a round trip to the background once in each direction', () => {
  const statuses = ['inactive', 'background', 'inactive', 'active'];

  expect(recordVisibilities(statuses)).toEqual(['background', 'foreground']);
});
