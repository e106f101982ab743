import fc from 'fast-check';

import { HOUR_MS } from '@domain';

export const STEP_COUNT = 40;

const requestTarget = fc.constantFrom(
  'admitVisit',
  'closeVisit',
  'commit',
  'createPhotoUploadUrl',
  'photoUpload',
  'validatePass',
);

function createWeighted<const Value>(
  weight: number,
  fields: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> },
) {
  return { arbitrary: fc.record(fields), weight };
}

const index = fc.nat({ max: 99 });

const action = fc.oneof(
  createWeighted(8, { hasPhoto: fc.boolean(), kind: fc.constant('admit'), passIndex: index }),
  createWeighted(2, { kind: fc.constant('deny'), passIndex: index }),
  createWeighted(5, { kind: fc.constant('exit'), visitIndex: index }),
  createWeighted(2, { hasPhoto: fc.boolean(), kind: fc.constant('incident') }),
  createWeighted(1, { kind: fc.constant('panic') }),
);

const fault = fc.oneof(
  createWeighted(24, { kind: fc.constant('none') }),
  createWeighted(8, { kind: fc.constant('online') }),
  createWeighted(6, { kind: fc.constant('offline') }),
  createWeighted(1, { kind: fc.constant('stalled') }),
  createWeighted(4, { kind: fc.constant('lost_response'), target: requestTarget }),
  createWeighted(3, { kind: fc.constant('server_error'), target: requestTarget }),
  createWeighted(2, { kind: fc.constant('restart') }),
  createWeighted(2, { kind: fc.constant('death_before_write') }),
  createWeighted(2, { kind: fc.constant('death_after_write') }),
  createWeighted(2, { kind: fc.constant('storage_full') }),
  createWeighted(2, {
    durationMs: fc.integer({ max: 14 * HOUR_MS, min: -14 * HOUR_MS }),
    kind: fc.constant('clock_jump'),
  }),
  createWeighted(1, { kind: fc.constant('expiry') }),
  createWeighted(1, { kind: fc.constant('guard_change') }),
);

/** One step applies `fault` to a phone, then performs `action` on it. */
export const shiftSteps = fc.array(fc.record({ action, fault, phoneIndex: fc.nat({ max: 1 }) }), {
  maxLength: STEP_COUNT,
  minLength: STEP_COUNT,
});
