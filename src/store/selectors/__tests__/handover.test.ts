import { HOUR_MS } from '@domain';

import { createStore } from '../../createStore';
import { cacheRecords } from '../../slices/cache';
import { startSession } from '../../slices/session';
import { selectShiftFigures, selectUnreadHandoverNote } from '../handover';

const SIGNED_IN_AT = 100 * HOUR_MS;

function createState(recordLists) {
  const store = createStore();
  store.dispatch(startSession({ signedInAt: SIGNED_IN_AT, userId: 'ana' }));
  store.dispatch(cacheRecords(recordLists));
  return store.getState();
}

function createNote(fields) {
  return { createdAt: SIGNED_IN_AT - HOUR_MS, guardId: 'ben', id: 'note', readBy: [], ...fields };
}

test("counts only the user's own events since the start of the shift", () => {
  const event = { at: SIGNED_IN_AT, guardId: 'ana' };
  const accessEvents = [
    { ...event, id: 'entry', movement: 'entry' },
    { ...event, id: 'exit', movement: 'exit' },
    { ...event, id: 'denial', movement: 'denied' },
    { ...event, at: SIGNED_IN_AT - 1, id: 'earlier', movement: 'entry' },
    { ...event, guardId: 'ben', id: 'foreign', movement: 'exit' },
  ];

  expect(selectShiftFigures(createState({ accessEvents }))).toMatchObject({
    denialCount: 1,
    entryCount: 1,
    exitCount: 1,
  });
});

test('counts the incidents whose status is open', () => {
  const incidents = ['open', 'in_progress', 'resolved'].map((status) => ({ id: status, status }));

  expect(selectShiftFigures(createState({ incidents })).openIncidentCount).toBe(1);
});

test.each([
  ['a recent note that another guard has read', { readBy: ['carla'] }],
  ['an old note with an empty readBy', { createdAt: 0 }],
])('shows %s', (_description, fields) => {
  const note = createNote(fields);

  expect(selectUnreadHandoverNote(createState({ handoverNotes: [note] }))).toEqual(note);
});

test.each([
  ["the user's own note", { guardId: 'ana' }],
  ['a note that the user has read', { readBy: ['ana'] }],
  ['an old note that another guard has read', { createdAt: 0, readBy: ['carla'] }],
])('hides %s', (_description, fields) => {
  const state = createState({ handoverNotes: [createNote(fields)] });

  expect(selectUnreadHandoverNote(state)).toBeUndefined();
});
