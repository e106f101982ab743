import type { Firestore, Transaction } from 'firebase-admin/firestore';

import * as z from 'zod';

import type { Callables, PassInput } from '@domain';

import { formatQrPayload, PASS_TYPES } from '@domain';

import { generateShortCode, hashShortCode, hashSignature, signPass } from '../passCodes';
import { findRecord, getCollection, getRecord, getReference } from '../records';
import { allowAbsent, idSchema, instantSchema, nameSchema, parseInput } from '../schemas';

export type IssuedPass = Callables['issuePass']['response'];

interface SigningContext {
  firestore: Firestore;
  signingKey: string;
}

export const passInputSchema: z.ZodType<PassInput> = z
  .strictObject({
    requirePhoto: allowAbsent(z.boolean()),
    type: z.enum(PASS_TYPES),
    unitId: idSchema,
    validFrom: allowAbsent(instantSchema),
    validTo: allowAbsent(instantSchema),
    visitorName: nameSchema,
  })
  .superRefine((input, context) => {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', message, path: [field] });
    for (const field of ['validFrom', 'validTo'] as const) {
      if (input.type === 'temporary' && input[field] === undefined) {
        addIssue(field, 'is required when type is temporary');
      }
      if (input.type === 'permanent' && input[field] !== undefined) {
        addIssue(field, 'must be absent when type is permanent');
      }
    }
    if ((input.validTo ?? Infinity) < (input.validFrom ?? 0)) {
      addIssue('validTo', 'must not be earlier than validFrom');
    }
  });

/** Only the result holds `qrText` and `shortCode`; their hashes are stored. Checks no access. */
export async function issuePass(context: SigningContext, input: PassInput): Promise<IssuedPass> {
  const { firestore, signingKey } = context;
  const { requirePhoto = false, ...passFields } = parseInput(passInputSchema, input);
  const { label, siteId } = await getRecord(getReference(firestore, 'units', passFields.unitId));
  const passReference = getCollection(firestore, 'passes').doc();
  const passId = passReference.id;
  const signature = signPass(signingKey, passId, siteId);

  const shortCode = await firestore.runTransaction(async (transaction) => {
    const reservedCode = await reserveShortCode(context, transaction, passId, siteId);
    transaction.create(passReference, {
      ...passFields,
      id: passId,
      requirePhoto,
      signatureHash: hashSignature(signature),
      siteId,
      status: 'active',
      unitLabel: label,
      updatedAt: Date.now(),
      usesLeft: passFields.type === 'single' ? 1 : undefined,
    });
    return reservedCode;
  });

  // Reading the pass back gives the `updatedAt` that the database assigned.
  const pass = await getRecord(passReference);
  return { pass, qrText: formatQrPayload({ passId, signature, siteId }), shortCode };
}

async function reserveShortCode(
  context: SigningContext,
  transaction: Transaction,
  passId: string,
  siteId: string,
): Promise<string> {
  const shortCode = generateShortCode();
  const codeHash = hashShortCode(context.signingKey, shortCode);
  const reference = getReference(context.firestore, 'passCodes', codeHash);
  if (await findRecord(reference, transaction)) {
    return reserveShortCode(context, transaction, passId, siteId);
  }
  transaction.create(reference, { passId, siteId });
  return shortCode;
}
