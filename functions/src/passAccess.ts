import type { Unit } from '@domain';

import type { AccountContext } from './defineCallable';

import { assertSessionActive, authorizeStaff } from './access';
import { throwNotFound } from './records';

/**
 * Allows a resident of `unit` or an admin of its site. An admin gets the same `not-found`, naming
 * `requestedPath`, for a missing unit and for a unit of another site.
 */
export function assertPassAccess(
  { account, nowMs }: AccountContext,
  unit: Unit | undefined,
  requestedPath: string,
): void {
  if (unit?.residentUserIds.includes(account.user.id)) {
    return;
  }
  const { siteId } = authorizeStaff(account, ['admin']);
  assertSessionActive(account, nowMs);
  if (unit?.siteId !== siteId) {
    throwNotFound(requestedPath);
  }
}
