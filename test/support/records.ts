import { randomUUID } from 'node:crypto';

import type { OutboxItem, SessionUser } from '@/store';
import type { Pass } from '@domain';

import { createOutboxItem } from '@/store';

export const SESSION_USER: SessionUser = {
  displayName: 'Ana Rivera',
  email: 'ana@gatelight.test',
  role: 'guard',
  signedInAt: Date.now(),
  siteId: 'site-1',
  userId: 'guard-1',
};

export function createPassRecord(fields: Partial<Pass> = {}): Pass {
  return {
    id: randomUUID(),
    requirePhoto: false,
    signatureHash: 'a'.repeat(64),
    siteId: 'site-1',
    status: 'active',
    type: 'single',
    unitId: 'unit-1',
    unitLabel: 'B-204',
    updatedAt: 1000,
    usesLeft: 1,
    visitorName: 'Marta Gil',
    ...fields,
  };
}

export function createEntryItem(pass = createPassRecord()): OutboxItem<'entry'> {
  const { id: passId, type, unitId, unitLabel, visitorName } = pass;
  const entry = {
    approval: 'pass' as const,
    code: `v1.${passId}.site-1.${'s'.repeat(43)}`,
    companions: 0,
    entryAt: Date.now(),
    id: randomUUID(),
    passId,
    plate: 'KLM-482',
    unitId,
    unitLabel,
    verifiedOffline: true,
    visitorName,
  };
  return createOutboxItem({
    createdAt: entry.entryAt,
    id: entry.id,
    kind: 'entry',
    payload: { entry, missedVisits: [], pass: { type } },
  });
}
