import type { Firestore } from 'firebase-admin/firestore';

import * as z from 'zod';

import type { Callables, Pass, PassInput } from '@domain';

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

  const shortCode = await savePassWithShortCode(context, {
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

  // Reading the pass back gives the `updatedAt` that the database assigned.
  const pass = await getRecord(passReference);
  return { pass, qrText: formatQrPayload({ passId, signature, siteId }), shortCode };
}

/** Resolves to the short code, which no other pass has. */
async function savePassWithShortCode(context: SigningContext, pass: Pass): Promise<string> {
  const { firestore, signingKey } = context;
  const shortCode = generateShortCode();
  const codeReference = getReference(firestore, 'passCodes', hashShortCode(signingKey, shortCode));

  const isSaved = await firestore.runTransaction(async (transaction) => {
    const reservation = await findRecord(codeReference, transaction);
    if (reservation) {
      // The SDK retries a commit whose result is unknown, so the reservation may be this one.
      return reservation.passId === pass.id;
    }
    transaction.create(codeReference, { passId: pass.id, siteId: pass.siteId });
    transaction.create(getReference(firestore, 'passes', pass.id), pass);
    return true;
  });
  return isSaved ? shortCode : savePassWithShortCode(context, pass);
}
