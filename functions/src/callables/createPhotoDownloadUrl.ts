import * as z from 'zod';

import { createAccessError } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { isSitePhoto, SIGNED_URL_LIFETIME_MS } from '../photos';
import { photoKeySchema } from '../schemas';

export const createPhotoDownloadUrl = defineStaffCallable<'createPhotoDownloadUrl'>({
  async handleRequest({ nowMs, photoStorage, staff }, { photoKey }) {
    if (!isSitePhoto(photoKey, staff)) {
      throw createAccessError('wrong_role', `photoKey ${photoKey} belongs to another site`);
    }
    if (!(await photoStorage.hasPhoto(photoKey))) {
      return { outcome: 'not_uploaded' };
    }
    const expiresAt = nowMs + SIGNED_URL_LIFETIME_MS;
    const url = await photoStorage.createDownloadUrl(photoKey, expiresAt);
    return { expiresAt, outcome: 'signed', url };
  },
  schema: z.strictObject({ photoKey: photoKeySchema }),
});
