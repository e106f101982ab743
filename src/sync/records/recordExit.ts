import { v4 as createUuid } from 'uuid';

import type { Visit } from '@domain';

import { createOutboxItem, selectPendingRecords } from '@/store';
import { getExitEventId } from '@domain';

import type { Services } from '../types';

export type ExitOutcome = { exitAt: number; outcome: 'already_exited' } | { outcome: 'exited' };

/** Resolves when the exit is on disk. Rejects, and records nothing, when storage fails. */
export async function recordExit(
  { clock, outbox, store }: Services,
  visit: Visit,
  note?: string,
): Promise<ExitOutcome> {
  const state = store.getState();
  const eventId = getExitEventId(visit.id);
  const exitEvent =
    state.cache.accessEvents[eventId] ?? selectPendingRecords(state).events.get(eventId);
  if (exitEvent) {
    return { exitAt: exitEvent.at, outcome: 'already_exited' };
  }
  const exit = { exitAt: clock.getNowMs(), id: createUuid(), note, visitId: visit.id };
  await outbox.enqueueItems([
    createOutboxItem({
      createdAt: exit.exitAt,
      id: exit.id,
      kind: 'exit',
      payload: { exit, visit },
    }),
  ]);
  return { outcome: 'exited' };
}
