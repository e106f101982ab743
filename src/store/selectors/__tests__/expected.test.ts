import { DAY_MS, HOUR_MS } from '@domain';

import { cachePasses, createStore, startSession, updateStatus } from '../..';
import { createPassFixture, NOW_MS } from '../../../../domain/__tests__/fixtures';
import { selectExpectedPasses } from '../expected';

const TODAY = { endMs: NOW_MS + 12 * HOUR_MS, startMs: NOW_MS - 12 * HOUR_MS };

function createState(action) {
  const store = createStore();
  [startSession({ userId: 'ana' }), updateStatus({ today: TODAY }), action].forEach(store.dispatch);
  return store.getState();
}

test.each([
  ['a permanent pass', {}, 1],
  ['a pass that starts later today', { validFrom: TODAY.endMs - 1 }, 1],
  ['a pass that ended earlier today', { validTo: TODAY.startMs }, 1],
  ['a pass that was used today', { status: 'used', usedAt: NOW_MS }, 1],
  ['a pass that starts tomorrow', { validFrom: TODAY.endMs }, 0],
  ['a pass that ended yesterday', { validTo: TODAY.startMs - 1 }, 0],
  ['a pass that was used yesterday', { status: 'used', usedAt: NOW_MS - DAY_MS }, 0],
  ['a revoked pass', { status: 'revoked' }, 0],
])('counts %s (%j) as %i', (_description, fields, expectedCount) => {
  const state = createState(cachePasses([createPassFixture(fields)]));

  expect(selectExpectedPasses(state)).toHaveLength(expectedCount);
});

test('applies consumed marks', () => {
  const state = createState(cachePasses([createPassFixture({ type: 'single', usesLeft: 1 })]));
  const outbox = { consumedPassTimes: { 'pass-1': NOW_MS }, items: [] };

  expect(selectExpectedPasses({ ...state, outbox })).toMatchObject([{ status: 'used' }]);
});

test('sorts by name, ignoring case and diacritics', () => {
  const names = ['Zoe', 'álvaro', 'Bea'];
  const passes = names.map((visitorName) => createPassFixture({ id: visitorName, visitorName }));

  const sortedPasses = selectExpectedPasses(createState(cachePasses(passes)));

  expect(sortedPasses.map(({ visitorName }) => visitorName)).toEqual(['álvaro', 'Bea', 'Zoe']);
});
