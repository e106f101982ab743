import { serverTimestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { formatPhotoKey } from '@domain';

import type { Client } from './rulesEnvironment';

import { SITE_ID } from './identities';
import { getDecision, writeDocument } from './rulesEnvironment';

export const SHIFT_FIGURES = {
  denialCount: 1,
  entryCount: 12,
  exitCount: 9,
  insideCount: 3,
  openIncidentCount: 0,
  pendingCount: 0,
};

/** The collections in which a client creates documents, each with its required fields. */
export const CLIENT_RECORDS = {
  accessEvents: {
    fields: {
      movement: 'denied',
      reason: 'invalid_code',
      searchTokens: [],
      unitLabel: '',
      visitorName: '',
    },
    nameField: 'guardName',
    ownerField: 'guardId',
    timeField: 'at',
  },
  handoverNotes: {
    fields: { figures: SHIFT_FIGURES, note: 'The north gate sticks.', readBy: [] },
    nameField: 'guardName',
    ownerField: 'guardId',
    timeField: 'createdAt',
  },
  incidents: {
    fields: {
      category: 'damage',
      description: 'A van hit the barrier.',
      photoKeys: [],
      severity: 'low',
      status: 'open',
      statusHistory: [],
      title: 'Broken barrier',
      updatedAt: Date.now(),
    },
    nameField: 'reportedByName',
    ownerField: 'reportedBy',
    timeField: 'createdAt',
  },
  panicAlerts: {
    fields: { state: 'sent' },
    nameField: 'guardName',
    ownerField: 'guardId',
    timeField: 'createdAt',
  },
};

export type ClientCollectionName = keyof typeof CLIENT_RECORDS;

export const CLIENT_COLLECTION_NAMES = Object.keys(CLIENT_RECORDS) as ClientCollectionName[];

/** A valid record of `userId`. A field that is undefined in `overrides` is not stored. */
export function createRecordFixture(name: ClientCollectionName, userId: string, overrides = {}) {
  const { fields, nameField, ownerField, timeField } = CLIENT_RECORDS[name];
  return {
    ...fields,
    id: randomUUID(),
    [nameField]: 'Ana Ruiz',
    [ownerField]: userId,
    receivedAt: serverTimestamp(),
    siteId: SITE_ID,
    [timeField]: Date.now(),
    ...overrides,
  };
}

export function getCreateDecision(client: Client, name: ClientCollectionName, overrides = {}) {
  const id = randomUUID();
  const record = createRecordFixture(name, client.userId, { id, ...overrides });
  return getDecision(writeDocument(client, `${name}/${id}`, record));
}

export function createPhotoKey(userId: string, siteId = SITE_ID) {
  return formatPhotoKey({ photoId: randomUUID(), siteId, userId });
}
