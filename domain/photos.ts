export interface PhotoKeyParts {
  photoId: string;
  siteId: string;
  userId: string;
}

const PHOTO_KEY_PATTERN = /^([\w-]{1,128})\/([\w-]{1,128})\/([\da-f-]{36})\.jpg$/;

export function formatPhotoKey({ photoId, siteId, userId }: PhotoKeyParts): string {
  return `${siteId}/${userId}/${photoId}.jpg`;
}

export function parsePhotoKey(photoKey: string): PhotoKeyParts | null {
  const [, siteId, userId, photoId] = PHOTO_KEY_PATTERN.exec(photoKey) ?? [];
  return siteId && userId && photoId ? { photoId, siteId, userId } : null;
}
