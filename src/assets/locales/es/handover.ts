import type { handover as english } from '../en/handover';
import type { Translation } from '../types';

export const handover: Translation<typeof english> = {};
