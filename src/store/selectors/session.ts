import type { Site } from '@domain';

import { hasSupervisorRights } from '@domain';

import type { AppState } from '../createStore';
import type { SessionUser } from '../slices/session';

const CLOCK_SKEW_WARNING_MS = 120_000;

/** `expired` and `blocked` need the password; `locked` also opens with the biometric prompt. */
export type SessionPhase = 'active' | 'blocked' | 'expired' | 'locked' | 'signed_out';

export function selectSessionPhase({ session, status }: AppState): SessionPhase {
  if (!session.user) {
    return 'signed_out';
  }
  if (session.accessProblem) {
    return 'blocked';
  }
  if (status.isSessionExpired) {
    return 'expired';
  }
  return status.isLocked ? 'locked' : 'active';
}

export function selectSessionUser(state: AppState): SessionUser | null {
  return state.session.user;
}

/** For actions that only a signed-in user can start. */
export function requireSessionUser({ session }: AppState): SessionUser {
  if (!session.user) {
    throw new Error('session.user must be set, received null');
  }
  return session.user;
}

export function selectHasSupervisorRights({ session }: AppState): boolean {
  return session.user !== null && hasSupervisorRights(session.user.role);
}

/** True when the Auth SDK holds the token of the session's user. */
export function selectIsAuthenticated({ session, status }: AppState): boolean {
  return session.user !== null && status.authUserId === session.user.userId;
}

/** True when the Auth SDK has dropped the token, so that syncing needs the password again. */
export function selectNeedsPassword(state: AppState): boolean {
  return state.status.authUserId !== undefined && !selectIsAuthenticated(state);
}

export function selectSite(state: AppState): Site | null {
  return state.cache.site;
}

export function selectTimezone(state: AppState): string {
  return state.cache.site?.timezone ?? 'system';
}

export function selectHasClockSkew(state: AppState): boolean {
  return Math.abs(state.clock.offsetMs) > CLOCK_SKEW_WARNING_MS;
}
