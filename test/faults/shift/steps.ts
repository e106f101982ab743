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

function createWeightedArbitrary<const Value>(
  weight: number,
  fields: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> },
) {
  return { arbitrary: fc.record(fields), weight };
}

const indexArbitrary = fc.nat({ max: 99 });

const action = fc.oneof(
  createWeightedArbitrary(8, {
    hasPhoto: fc.boolean(),
    kind: fc.constant('admit'),
    passIndex: indexArbitrary,
  }),
  createWeightedArbitrary(2, { kind: fc.constant('deny'), passIndex: indexArbitrary }),
  createWeightedArbitrary(5, { kind: fc.constant('exit'), visitIndex: indexArbitrary }),
  createWeightedArbitrary(2, { hasPhoto: fc.boolean(), kind: fc.constant('incident') }),
  createWeightedArbitrary(1, { kind: fc.constant('panic') }),
);

const fault = fc.oneof(
  createWeightedArbitrary(24, { kind: fc.constant('none') }),
  createWeightedArbitrary(8, { kind: fc.constant('online') }),
  createWeightedArbitrary(6, { kind: fc.constant('offline') }),
  createWeightedArbitrary(1, { kind: fc.constant('stalled') }),
  createWeightedArbitrary(4, { kind: fc.constant('lost_response'), target: requestTarget }),
  createWeightedArbitrary(3, { kind: fc.constant('server_error'), target: requestTarget }),
  createWeightedArbitrary(2, { kind: fc.constant('restart') }),
  createWeightedArbitrary(2, { kind: fc.constant('death_before_write') }),
  createWeightedArbitrary(2, { kind: fc.constant('death_after_write') }),
  createWeightedArbitrary(2, { kind: fc.constant('storage_full') }),
  createWeightedArbitrary(2, {
    durationMs: fc.integer({ max: 14 * HOUR_MS, min: -14 * HOUR_MS }),
    kind: fc.constant('clock_jump'),
  }),
  createWeightedArbitrary(1, { kind: fc.constant('expiry') }),
  createWeightedArbitrary(1, { kind: fc.constant('guard_change') }),
);

/** One step applies `fault` to a phone, then performs `action` on it. */
export const shiftSteps = fc.array(fc.record({ action, fault, phoneIndex: fc.nat({ max: 1 }) }), {
  maxLength: STEP_COUNT,
  minLength: STEP_COUNT,
});
