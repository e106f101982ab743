import type { AccessEvent, DenialReason } from '@domain';

import { createOutboxItem, requireSessionUser } from '@/store';

import type { Services } from '../types';

import { createPhotoItems } from './createPhotoItems';

/** `id` is a uuid; recording the same id again has no effect on the server. */
export type Denial = Pick<
  AccessEvent,
  | 'companions'
  | 'id'
  | 'note'
  | 'passId'
  | 'passType'
  | 'photoKey'
  | 'plate'
  | 'unitId'
  | 'unitLabel'
  | 'verifiedOffline'
  | 'visitorName'
> & { reason: DenialReason };

/** Resolves when the event is on disk. Rejects, and records nothing, when storage fails. */
export function recordDenial({ clock, outbox, store }: Services, denial: Denial): Promise<void> {
  const { displayName, siteId, userId } = requireSessionUser(store.getState());
  const event: AccessEvent = {
    ...denial,
    at: clock.getNowMs(),
    guardId: userId,
    guardName: displayName,
    movement: 'denied',
    siteId,
  };
  const item = createOutboxItem({
    createdAt: event.at,
    // A walk-in uses one id for its denied event and its visit, and both can be in the outbox.
    id: `${event.id}-denial`,
    kind: 'denial',
    payload: event,
  });
  return outbox.enqueueItems([item, ...createPhotoItems(item, [event.photoKey])]);
}
