import type { StaffMember } from '@domain';

import { MAX_PHOTO_BYTES, MINUTE_MS, parsePhotoKey } from '@domain';

export const SIGNED_URL_LIFETIME_MS = 5 * MINUTE_MS;

/** The signature covers these headers. Generation 0 matches only an object that does not exist. */
export const PHOTO_UPLOAD_HEADERS = {
  'content-type': 'image/jpeg',
  'x-goog-content-length-range': `1,${MAX_PHOTO_BYTES}`,
  'x-goog-if-generation-match': '0',
};

export function isSitePhoto(photoKey: string, staff: StaffMember): boolean {
  return parsePhotoKey(photoKey)?.siteId === staff.siteId;
}

export function isOwnPhoto(photoKey: string, staff: StaffMember): boolean {
  return isSitePhoto(photoKey, staff) && parsePhotoKey(photoKey)?.userId === staff.userId;
}
