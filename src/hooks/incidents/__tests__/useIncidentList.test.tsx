import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { cacheRecords, createStore, startSession } from '@/store';

import { SESSION_USER } from '../../../../test/support/records';
import { useIncidentList } from '../useIncidentList';

test.each([
  { closedCount: 99, expectedLimit: undefined, statusFilter: 'closed' },
  { closedCount: 100, expectedLimit: 100, statusFilter: 'closed' },
  { closedCount: 100, expectedLimit: 100, statusFilter: null },
  { closedCount: 100, expectedLimit: undefined, statusFilter: 'open' },
])(
  'closedLimit is $expectedLimit for $closedCount closed incidents and filter $statusFilter',
  ({ closedCount, expectedLimit, statusFilter }) => {
    const store = createStore();
    store.dispatch(startSession(SESSION_USER));
    const incidents = Array.from({ length: closedCount }, (_, index) => ({
      createdAt: index,
      id: `incident-${index}`,
      status: 'closed',
    }));
    store.dispatch(cacheRecords({ incidents }));
    const { result } = renderHook(useIncidentList, {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    });

    act(() => result.current.setStatusFilter(statusFilter));

    expect(result.current.closedLimit).toBe(expectedLimit);
  },
);
