import { v4 as createUuid } from 'uuid';

import type { Visit } from '@domain';

import { createOutboxItem, selectExitEvent } from '@/store';

import type { Services } from '../types';

export type ExitOutcome = { exitAt: number; outcome: 'already_exited' } | { outcome: 'exited' };

/** Resolves when the exit is on disk. Rejects, and records nothing, when storage fails. */
export async function recordExit(
  { clock, outbox, store }: Services,
  visit: Visit,
  note?: string,
): Promise<ExitOutcome> {
  const exitEvent = selectExitEvent(store.getState(), visit.id);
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
