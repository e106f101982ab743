import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, fromDocumentData, toDocumentData } from '@domain';

import { PUSH_TIMEOUT_MS } from '../push';

/** Longer than an operation takes, and shorter than the timeout of a trigger. */
const LEASE_DURATION_MS = 3 * PUSH_TIMEOUT_MS;
/** A lease must outlast every redelivery of its event. */
const LEASE_RETENTION_MS = 7 * DAY_MS;
const POLL_INTERVAL_MS = 250;

/** Stored in `triggerLeases`, which no client reads or writes. */
interface TriggerLease {
  completedAt?: number;
  /** The field of the TTL policy in firestore.indexes.json. */
  deleteAt: number;
  expiresAt: number;
  holderId: string;
}

/**
 * Runs `operation` once for `leaseId`, although events are delivered at least once. A duplicate
 * waits for the holder of the lease, and acquires it if that holder fails before it completes.
 */
export async function runWithLease(
  firestore: Firestore,
  leaseId: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  const reference = firestore.collection('triggerLeases').doc(leaseId);
  const holderId = randomUUID();
  let status = await acquireLease(reference, holderId);
  while (status === 'held') {
    await sleep(POLL_INTERVAL_MS);
    status = await acquireLease(reference, holderId);
  }
  if (status === 'acquired') {
    await operation();
    await reference.update({ completedAt: new Date() });
  }
}

function acquireLease(
  reference: DocumentReference,
  holderId: string,
): Promise<'acquired' | 'completed' | 'held'> {
  return reference.firestore.runTransaction(async (transaction) => {
    const data = (await transaction.get(reference)).data();
    const lease = data && fromDocumentData<TriggerLease>(data);
    if (lease?.completedAt) {
      return 'completed';
    }
    // The SDK retries a commit whose result is unknown, so the holder may be this call.
    if (lease && lease.holderId !== holderId && lease.expiresAt > Date.now()) {
      return 'held';
    }
    const newLease: TriggerLease = {
      deleteAt: Date.now() + LEASE_RETENTION_MS,
      expiresAt: Date.now() + LEASE_DURATION_MS,
      holderId,
    };
    transaction.set(reference, toDocumentData(newLease));
    return 'acquired';
  });
}
