import type { photos as english } from '../en/photos';
import type { Translation } from '../types';

export const photos: Translation<typeof english> = {};
