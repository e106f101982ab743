import { v4 as createUuid } from 'uuid';

import type { HandoverNote } from '@domain';

import { createOutboxItem, requireSessionUser } from '@/store';
import { selectShiftFigures } from '@/store/selectors/handover';

import type { Services } from '../types';

/** Resolves when the note is on disk. Rejects, and records nothing, when storage fails. */
export function leaveHandoverNote({ clock, outbox, store }: Services, note: string): Promise<void> {
  const state = store.getState();
  const { displayName, siteId, userId } = requireSessionUser(state);
  const payload: HandoverNote = {
    createdAt: clock.getNowMs(),
    figures: selectShiftFigures(state),
    guardId: userId,
    guardName: displayName,
    id: createUuid(),
    note,
    readBy: [],
    siteId,
  };
  const { createdAt, id } = payload;
  return outbox.enqueueItems([createOutboxItem({ createdAt, id, kind: 'handover', payload })]);
}
