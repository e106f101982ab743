import * as z from 'zod';

import type { CallableRequest } from '@domain';

import { APPROVALS } from '@domain';

import {
  allowAbsent,
  codeSchema,
  companionsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  photoKeySchema,
  plateSchema,
} from '../schemas';

export type AdmissionRequest = CallableRequest<'admitVisit'>;

const REQUIRED_FIELDS = { host: [], override: ['overrideNote'], pass: ['code', 'passId'] } as const;

const entrySchema = z
  .strictObject({
    approval: z.enum(APPROVALS),
    approvalRequestId: allowAbsent(idSchema),
    code: allowAbsent(codeSchema),
    companions: companionsSchema,
    entryAt: instantSchema,
    id: idSchema,
    overrideNote: allowAbsent(noteSchema),
    passId: allowAbsent(idSchema),
    photoKey: allowAbsent(photoKeySchema),
    plate: allowAbsent(plateSchema),
    unitId: idSchema,
    unitLabel: nameSchema,
    verifiedOffline: z.boolean(),
    visitorName: nameSchema,
    watchlistNote: allowAbsent(noteSchema),
  })
  .superRefine((entry, context) => {
    for (const field of REQUIRED_FIELDS[entry.approval]) {
      if (entry[field] === undefined) {
        const message = `is required when approval is ${entry.approval}`;
        context.addIssue({ code: 'custom', message, path: [field] });
      }
    }
  });

export const admissionSchema: z.ZodType<AdmissionRequest> = z.strictObject({
  entry: entrySchema,
  mode: z.enum(['record', 'request']),
});
