import { INITIAL_STATE } from '../../createStore';
import { selectPendingActions } from '../pendingActions';

function getActions(items) {
  return selectPendingActions({ ...INITIAL_STATE, outbox: { consumedPassTimes: {}, items } });
}

function createIncidentItem(id, fields = {}) {
  return { attempts: 0, id, kind: 'incident', payload: { title: 'Cut fence' }, ...fields };
}

function createPhotoItem(parentId, fields = {}) {
  return { attempts: 0, id: 'photo', kind: 'photo', payload: { parentId }, ...fields };
}

test('lists a record and its photo as one action', () => {
  expect(getActions([createIncidentItem('a'), createPhotoItem('a')])).toMatchObject([
    { actionId: 'a', kind: 'incident', photoCount: 1, subject: 'Cut fence' },
  ]);
});

test('reports the failure of a photo whose record is still waiting', () => {
  const items = [
    createIncidentItem('a', { attempts: 3, lastError: 'transient' }),
    createPhotoItem('a', { attempts: 1, lastError: 'photo_missing' }),
  ];

  expect(getActions(items)).toMatchObject([
    { attemptCount: 1, hasFailed: true, lastError: 'photo_missing' },
  ]);
});

test('lists failed actions before waiting ones', () => {
  const items = [createIncidentItem('a'), createIncidentItem('b', { lastError: 'refused' })];

  expect(getActions(items).map(({ actionId }) => actionId)).toEqual(['b', 'a']);
});
