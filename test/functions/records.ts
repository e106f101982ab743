import { randomUUID } from 'node:crypto';

import type { Incident, PanicAlert, User } from '@domain';

type Author = Pick<User, 'displayName' | 'id' | 'siteId'>;

export function createPanicAlert(guard: Author, fields: Partial<PanicAlert> = {}): PanicAlert {
  return {
    createdAt: Date.now(),
    guardId: guard.id,
    guardName: guard.displayName,
    id: randomUUID(),
    receivedAt: Date.now(),
    siteId: guard.siteId,
    state: 'sent',
    ...fields,
  };
}

export function createIncident(guard: Author, fields: Partial<Incident> = {}): Incident {
  return {
    category: 'damage',
    createdAt: Date.now(),
    description: 'The barrier arm is bent.',
    id: randomUUID(),
    photoKeys: [],
    reportedBy: guard.id,
    reportedByName: guard.displayName,
    severity: 'low',
    siteId: guard.siteId,
    status: 'open',
    statusHistory: [],
    title: 'Broken barrier',
    updatedAt: Date.now(),
    ...fields,
  };
}
