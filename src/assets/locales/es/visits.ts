import type { visits as english } from '../en/visits';
import type { Translation } from '../types';

export const visits: Translation<typeof english> = {};
