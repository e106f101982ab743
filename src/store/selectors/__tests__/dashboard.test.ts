import { INITIAL_STATE } from '../../createStore';
import { selectDashboardCounts } from '../dashboard';

function createState(loadedCollections) {
  return {
    ...INITIAL_STATE,
    cache: { ...INITIAL_STATE.cache, loadedCollections },
    status: { ...INITIAL_STATE.status, today: { endMs: 1, startMs: 0 } },
  };
}

test('every count is null before the first download', () => {
  expect(selectDashboardCounts(createState({}))).toEqual({
    activeAlerts: null,
    entriesToday: null,
    exitsToday: null,
    supervisorAlerts: null,
    visitorsInside: null,
  });
});

test('activeAlerts needs both the incidents and the panic alerts', () => {
  const partialState = createState({ incidents: true });
  const completeState = createState({ incidents: true, panicAlerts: true });

  expect(selectDashboardCounts(partialState).activeAlerts).toBeNull();
  expect(selectDashboardCounts(completeState).activeAlerts).toBe(0);
});
