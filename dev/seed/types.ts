import type { Site, StaffMember } from '@domain';

import type { DEV_LOGINS, Login } from '../logins';

export type LoginName = keyof typeof DEV_LOGINS;
export type SeededLogin = Login & { userId: string };

export type PassName =
  | 'expired'
  | 'inside'
  | 'longName'
  | 'notYetValid'
  | 'permanent'
  | 'photoRequired'
  | 'revoked'
  | 'single'
  | 'temporary'
  | 'used'
  | 'watchlisted';
export type InvalidCodeName = 'foreign' | 'forged' | 'malformed';

/** A code to present at the gate. */
export interface SeededCode {
  /** What scanning it demonstrates. */
  description: string;
  qrText: string;
}

export interface SeededPass extends SeededCode {
  passId: string;
  shortCode: string;
  unitLabel: string;
  visitorName: string;
}

/** Plain JSON, because the preview's panel receives it too. */
export interface Community {
  invalidCodes: Record<InvalidCodeName, SeededCode>;
  logins: Record<LoginName, SeededLogin>;
  passes: Record<PassName, SeededPass>;
  site: Site;
}

/** What the builders of sample records share. */
export interface SeedContext {
  nowMs: number;
  siteId: string;
  staff: Record<'guard' | 'secondGuard' | 'supervisor', StaffMember>;
}
