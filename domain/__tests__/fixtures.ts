export const NOW_MS = Date.parse('2027-01-15T12:00:00Z');

export const GUARD = {
  displayName: 'Ana Ruiz',
  role: 'guard',
  siteId: 'site-1',
  userId: 'guard-1',
};

export function createSiteFixture(overrides = {}) {
  return { id: 'site-1', name: 'Oakwood', photoRequired: false, timezone: 'UTC', ...overrides };
}

export function createPassFixture(overrides = {}) {
  return {
    id: 'pass-1',
    requirePhoto: false,
    signatureHash: 'hash',
    siteId: 'site-1',
    status: 'active',
    type: 'permanent',
    unitId: 'unit-1',
    unitLabel: 'B-204',
    updatedAt: NOW_MS,
    visitorName: 'Marta Gil',
    ...overrides,
  };
}

export function createVisitFixture(overrides = {}) {
  return {
    approval: 'pass',
    companions: 0,
    entryAt: NOW_MS,
    entryGuardId: 'guard-0',
    entryGuardName: 'Luis Vega',
    id: 'visit-1',
    passId: 'pass-1',
    passType: 'permanent',
    siteId: 'site-1',
    state: 'inside',
    unitId: 'unit-1',
    unitLabel: 'B-204',
    verifiedOffline: false,
    visitorName: 'Marta Gil',
    ...overrides,
  };
}
