import type { Pass, Site } from './entities';
import type { PassRejectionReason } from './enums';

/** Checks status, then the validity window (both ends inclusive), then the remaining uses. */
export function getPassRejectionReason(pass: Pass, nowMs: number): PassRejectionReason | null {
  if (pass.status !== 'active') {
    return pass.status === 'used' ? 'already_used' : pass.status;
  }
  if (pass.validFrom !== undefined && nowMs < pass.validFrom) {
    return 'not_yet_valid';
  }
  if (pass.validTo !== undefined && nowMs > pass.validTo) {
    return 'expired';
  }
  return pass.type === 'single' && !pass.usesLeft ? 'already_used' : null;
}

/** Returns the single-use `pass` as it is after its one use. A revoked pass stays revoked. */
export function consumePass(pass: Pass, usedAt: number): Pass {
  return {
    ...pass,
    status: pass.status === 'revoked' ? 'revoked' : 'used',
    usedAt: pass.usedAt ?? usedAt,
    usesLeft: 0,
  };
}

export function isPhotoRequired(site: Site | null, pass?: Pass): boolean {
  return Boolean(site?.photoRequired || pass?.requirePhoto);
}
