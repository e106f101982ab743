import type { walkIn as english } from '../en/walkIn';
import type { Translation } from '../types';

export const walkIn: Translation<typeof english> = {};
