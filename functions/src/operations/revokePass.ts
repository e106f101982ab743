import type { Firestore } from 'firebase-admin/firestore';

import * as z from 'zod';

import type { Pass } from '@domain';

import { getRecord, getReference } from '../records';
import { idSchema, parseInput } from '../schemas';

export const revocationSchema = z.strictObject({ passId: idSchema });

/** Revoking a pass again keeps its first `revokedAt`. Checks no access. */
export async function revokePass(
  { firestore }: { firestore: Firestore },
  passId: string,
): Promise<Pass> {
  parseInput(revocationSchema, { passId });
  const reference = getReference(firestore, 'passes', passId);
  await firestore.runTransaction(async (transaction) => {
    const pass = await getRecord(reference, transaction);
    if (pass.status !== 'revoked') {
      transaction.set(reference, { ...pass, revokedAt: Date.now(), status: 'revoked' });
    }
  });
  return getRecord(reference);
}
