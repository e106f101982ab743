import * as z from 'zod';

import {
  isValidPlate,
  MAX_CODE_LENGTH,
  MAX_COMPANIONS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  normalizePlate,
  parsePhotoKey,
} from '@domain';

import { RequestError } from './RequestError';

/** The end of year 9999, the latest instant that a Firestore timestamp can hold. */
const MAX_INSTANT_MS = 253_402_300_799_999;
const MAX_REPORTED_VALUE_LENGTH = 40;

// Firestore reserves ids of the form __name__.
export const idSchema = z
  .string()
  .regex(/^(?!__.*__$)[\w-]{1,128}$/, 'must be 1 to 128 letters, digits, hyphens or underscores');

export const codeSchema = z.string().max(MAX_CODE_LENGTH);
export const companionsSchema = z.int().min(0).max(MAX_COMPANIONS);
/** Drops the fraction of a millisecond that a monotonic clock adds. */
export const instantSchema = z.number().min(0).max(MAX_INSTANT_MS).transform(Math.floor);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().trim().min(1).max(MAX_NOTE_LENGTH);

export const plateSchema = z
  .string()
  .max(MAX_NAME_LENGTH)
  .transform(normalizePlate)
  .refine(isValidPlate, 'must be 2 to 10 letters, digits or hyphens');

export const photoKeySchema = z
  .string()
  .refine((photoKey) => parsePhotoKey(photoKey) !== null, 'must be <siteId>/<userId>/<uuid>.jpg');

/** Also reads null and blank text as absent: the callable protocol sends undefined as null. */
export function allowAbsent<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined>> {
  const isAbsent = (value: unknown): boolean =>
    value === null || (typeof value === 'string' && value.trim() === '');
  return z
    .preprocess((value) => (isAbsent(value) ? undefined : value), schema.optional())
    .optional();
}

/** Throws `invalid-argument` with a message that names each invalid field and its value. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  throw new RequestError('invalid-argument', result.error.issues.map(formatIssue).join('; '));
}

function formatIssue({ input, message, path }: z.core.$ZodIssue): string {
  const description = `${path.join('.') || 'request'}: ${message}`;
  if (typeof input === 'string' && input.length > MAX_REPORTED_VALUE_LENGTH) {
    return `${description} (value of length ${input.length})`;
  }
  return typeof input === 'string' || typeof input === 'number'
    ? `${description} (value ${JSON.stringify(input)})`
    : description;
}
