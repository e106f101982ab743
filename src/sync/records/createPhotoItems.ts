import type { OutboxItem } from '@/store';

import { createOutboxItem } from '@/store';

/** The upload items for the photos of `parent`. */
export function createPhotoItems(
  parent: OutboxItem,
  photoKeys: (string | undefined)[],
): OutboxItem[] {
  return photoKeys
    .filter((photoKey) => photoKey !== undefined)
    .map((photoKey) =>
      createOutboxItem({
        createdAt: parent.createdAt,
        id: photoKey,
        kind: 'photo',
        payload: { parentId: parent.id, photoKey },
      }),
    );
}
