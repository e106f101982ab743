import type { Pass, VisitEntry } from '@domain';

import type { Admission } from '../records/admitVisitor';
import type { Denial } from '../records/recordDenial';
import type { AdmissibleResult } from './validationResult';

export type AdmissionDetails = Pick<
  VisitEntry,
  'companions' | 'photoKey' | 'plate' | 'watchlistNote'
>;

export type DenialDetails = Pick<Denial, 'companions' | 'note' | 'photoKey' | 'plate' | 'reason'>;

export function createPassAdmission(
  { pass, status }: AdmissibleResult,
  fields: AdmissionDetails & Pick<VisitEntry, 'code' | 'id'>,
): Admission {
  return {
    entry: {
      ...fields,
      approval: 'pass',
      passId: pass.id,
      unitId: pass.unitId,
      unitLabel: pass.unitLabel,
      verifiedOffline: status === 'verified_offline',
      visitorName: pass.visitorName,
    },
    pass,
  };
}

/** The event never holds the code, which would let a reader of the log use the pass. */
export function createPassDenial(
  pass: Pass | undefined,
  fields: DenialDetails & Pick<Denial, 'id' | 'verifiedOffline'>,
): Denial {
  return {
    ...fields,
    passId: pass?.id,
    passType: pass?.type,
    unitId: pass?.unitId,
    unitLabel: pass?.unitLabel ?? '',
    visitorName: pass?.visitorName ?? '',
  };
}
