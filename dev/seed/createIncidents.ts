import { randomUUID } from 'node:crypto';

import type { Incident } from '@domain';

import { INCIDENT_STATUSES, MINUTE_MS } from '@domain';

import type { SeedContext } from './types';

type IncidentSample = Pick<
  Incident,
  | 'category'
  | 'description'
  | 'lat'
  | 'lng'
  | 'locationText'
  | 'resolutionNote'
  | 'severity'
  | 'status'
  | 'title'
> & { minutesAgo: number };

const STATUS_CHANGE_INTERVAL_MS = 25 * MINUTE_MS;

const INCIDENT_SAMPLES: IncidentSample[] = [
  {
    category: 'intrusion',
    description: 'The side door is bent at the lock and does not close. Nobody was inside.',
    lat: 19.432_61,
    lng: -99.133_21,
    minutesAgo: 27,
    severity: 'high',
    status: 'open',
    title: 'Forced door at the gym',
  },
  {
    category: 'damage',
    description: 'The lamp over the visitor parking has been out since last night.',
    locationText: 'Visitor parking',
    minutesAgo: 410,
    severity: 'low',
    status: 'open',
    title: 'Street lamp out',
  },
  {
    category: 'intrusion',
    description: 'Two panels are cut at ground level behind the pump room. No one seen.',
    locationText: 'North fence, behind the pump room',
    minutesAgo: 185,
    severity: 'high',
    status: 'in_progress',
    title: 'Cut fence by the pool',
  },
  {
    category: 'disturbance',
    description: 'Three neighbours called about music from the terrace.',
    locationText: 'Building B, third floor',
    minutesAgo: 1010,
    resolutionNote: 'Spoke to the resident, who turned the music off.',
    severity: 'medium',
    status: 'resolved',
    title: 'Loud party at B-305',
  },
  {
    category: 'medical',
    description: 'A child fell from the swing and hurt her wrist. Her father was with her.',
    locationText: 'Playground',
    minutesAgo: 1560,
    resolutionNote: 'First aid given. The family drove her to the clinic.',
    severity: 'medium',
    status: 'closed',
    title: 'Fall at the playground',
  },
];

export function createIncidents({ nowMs, siteId, staff }: SeedContext): Incident[] {
  return INCIDENT_SAMPLES.map(({ minutesAgo, ...sample }) => {
    const createdAt = nowMs - minutesAgo * MINUTE_MS;
    const laterStatuses = INCIDENT_STATUSES.slice(1, INCIDENT_STATUSES.indexOf(sample.status) + 1);
    const statusHistory = laterStatuses.map((status, index) => ({
      at: createdAt + (index + 1) * STATUS_CHANGE_INTERVAL_MS,
      status,
      userId: staff.supervisor.userId,
      userName: staff.supervisor.displayName,
    }));
    return {
      ...sample,
      createdAt,
      id: randomUUID(),
      photoKeys: [],
      receivedAt: createdAt,
      reportedBy: staff.guard.userId,
      reportedByName: staff.guard.displayName,
      siteId,
      statusHistory,
      updatedAt: statusHistory.at(-1)?.at ?? createdAt,
    };
  });
}
