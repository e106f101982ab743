import * as z from 'zod';

import { createAccessError } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { isOwnPhoto, SIGNED_URL_LIFETIME_MS } from '../photos';
import { instantSchema, photoKeySchema } from '../schemas';

export const createPhotoUploadUrl = defineStaffCallable<'createPhotoUploadUrl'>({
  getActionTimeMs: ({ takenAt }) => takenAt,
  async handleRequest({ nowMs, photoStorage, staff }, { photoKey }) {
    if (!isOwnPhoto(photoKey, staff)) {
      throw createAccessError('wrong_role', `photoKey ${photoKey} belongs to another user or site`);
    }
    if (await photoStorage.hasPhoto(photoKey)) {
      return { outcome: 'already_exists' };
    }
    const target = await photoStorage.createUploadUrl(photoKey, nowMs + SIGNED_URL_LIFETIME_MS);
    return { ...target, outcome: 'signed' };
  },
  schema: z.strictObject({ photoKey: photoKeySchema, takenAt: instantSchema }),
});
