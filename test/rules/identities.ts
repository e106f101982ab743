import type { Role } from '@domain';

import { HOUR_MS, SESSION_DURATION_MS } from '@domain';

export interface Account {
  disabled?: boolean;
  role?: Role;
  sessionAgeMs?: number;
  siteId?: string;
}

export const SITE_ID = 'site-a';
export const OTHER_SITE_ID = 'site-b';

/**
 * The callers in both access matrices. The disabled and expired accounts are supervisors, so that
 * their role is never the cause of a refusal.
 */
export const IDENTITIES = {
  admin: { role: 'admin', siteId: SITE_ID },
  disabled: { disabled: true, role: 'supervisor', siteId: SITE_ID },
  expired: { role: 'supervisor', sessionAgeMs: SESSION_DURATION_MS + HOUR_MS, siteId: SITE_ID },
  guard: { role: 'guard', siteId: SITE_ID },
  noSite: { role: 'guard' },
  otherGuard: { role: 'guard', siteId: SITE_ID },
  otherSiteSupervisor: { role: 'supervisor', siteId: OTHER_SITE_ID },
  resident: {},
  signedOut: null,
  supervisor: { role: 'supervisor', siteId: SITE_ID },
} satisfies Record<string, Account | null>;

export type IdentityName = keyof typeof IDENTITIES;

export const NOBODY: IdentityName[] = [];
export const SUPERVISORS: IdentityName[] = ['admin', 'supervisor'];
export const STAFF: IdentityName[] = [...SUPERVISORS, 'guard', 'otherGuard'];

/** Returns the result of `getValue` for each identity, by name. The calls run concurrently. */
export async function mapIdentities<Value>(
  getValue: (name: IdentityName) => Promise<Value> | Value,
) {
  const names = Object.keys(IDENTITIES) as IdentityName[];
  const entries = await Promise.all(names.map(async (name) => [name, await getValue(name)]));
  return Object.fromEntries(entries) as Record<IdentityName, Value>;
}
