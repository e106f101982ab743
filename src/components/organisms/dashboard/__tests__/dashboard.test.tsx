import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../__tests__/renderComponent';
import { CounterGrid } from '../CounterGrid';
import { SyncBadge } from '../SyncBadge';

test.each([
  ['synced', 0, 'Synced'],
  ['syncing', 0, 'Syncing'],
  ['offline', 0, 'Offline'],
  ['needs_password', 0, 'Sync paused'],
  ['pending', 3, '3 pending'],
  ['failed', 1, '1 failed'],
])('SyncBadge names the %s state with %i actions "%s"', (state, actionCount, name) => {
  renderComponent(<SyncBadge actionCount={actionCount} state={state} />);

  expect(screen.getByRole('button', { name })).toHaveTextContent(name);
});

test.each([
  [1284, false, 'Visitors inside: 1,284'],
  [null, false, 'Visitors inside: Loading'],
  [null, true, 'Visitors inside: Not available offline'],
])('CounterGrid names a count of %s with isOffline %s "%s"', (visitorsInside, isOffline, name) => {
  const counts = { activeAlerts: 1, entriesToday: 1, exitsToday: 1, visitorsInside };
  const onPress = { visitorsInside: jest.fn() };

  renderComponent(<CounterGrid counts={counts} isOffline={isOffline} onPress={onPress} />);

  expect(screen.getByRole('button', { name })).not.toHaveTextContent(/0/);
});
