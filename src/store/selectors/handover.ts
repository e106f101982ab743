import { createSelector } from '@reduxjs/toolkit';

import type { HandoverNote, ShiftFigures } from '@domain';

import { SESSION_DURATION_MS } from '@domain';

import type { AppState } from '../createStore';

import { selectIncidents } from './alerts';
import { countMovements, selectRecentEvents } from './events';
import { selectOutboxItems, selectUnsyncedActionCount } from './sync';
import { selectInsideVisits } from './visits';

/** The draft whose values are the ids of the notes that the user has read on this phone. */
export const READ_NOTES_DRAFT_KEY = 'handover.readNoteIds';

const NO_IDS: string[] = [];

function selectSession(state: AppState): AppState['session'] {
  return state.session;
}

const selectHandoverNotes = createSelector(
  [(state: AppState) => state.cache.handoverNotes],
  (notes) => Object.values(notes).sort((left, right) => right.createdAt - left.createdAt),
);

export function selectReadNoteIds(state: AppState): string[] {
  return (state.drafts[READ_NOTES_DRAFT_KEY]?.values as string[] | undefined) ?? NO_IDS;
}

/** Movements are the user's own since `session.startedAt`; visits and incidents are the site's. */
export const selectShiftFigures = createSelector(
  [
    selectSession,
    selectRecentEvents,
    selectInsideVisits,
    selectIncidents,
    selectUnsyncedActionCount,
  ],
  ({ startedAt, user }, events, insideVisits, incidents, pendingCount): ShiftFigures => {
    const ownEvents = events.filter(({ guardId }) => guardId === user?.userId);
    const counts = countMovements(ownEvents, { endMs: Infinity, startMs: startedAt });
    return {
      denialCount: counts.denied,
      entryCount: counts.entry,
      exitCount: counts.exit,
      insideCount: insideVisits.length,
      openIncidentCount: incidents.filter(({ status }) => status === 'open').length,
      pendingCount,
    };
  },
);

/** The newest unread note of another user. A note older than a shift shows only to its first reader. */
export const selectUnreadHandoverNote = createSelector(
  [selectSession, selectHandoverNotes, selectReadNoteIds],
  ({ startedAt, user }, notes, readNoteIds): HandoverNote | undefined =>
    notes.find(
      ({ createdAt, guardId, id, readBy }) =>
        user !== null &&
        guardId !== user.userId &&
        !readBy.includes(user.userId) &&
        !readNoteIds.includes(id) &&
        (readBy.length === 0 || createdAt >= startedAt - SESSION_DURATION_MS),
    ),
);

/** A note that the user has read on this phone, and whose `readBy` does not list the user yet. */
export const selectUnreportedNoteId = createSelector(
  [selectSession, selectHandoverNotes, selectReadNoteIds],
  ({ user }, notes, readNoteIds): string | undefined =>
    notes.find(
      ({ id, readBy }) => user && readNoteIds.includes(id) && !readBy.includes(user.userId),
    )?.id,
);

/** The note that the user has already left in this shift, after a sign-out that did not complete. */
export const selectOwnHandoverNote = createSelector(
  [selectSession, selectHandoverNotes, selectOutboxItems],
  ({ startedAt, user }, notes, items): { isQueued: boolean; text: string } | undefined => {
    const queuedNote = items.filter((item) => item.kind === 'handover').at(-1)?.payload;
    const note =
      queuedNote ??
      notes.find(({ createdAt, guardId }) => guardId === user?.userId && createdAt >= startedAt);
    return note && { isQueued: note === queuedNote, text: note.note };
  },
);
