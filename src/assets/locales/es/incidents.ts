import type { incidents as english } from '../en/incidents';
import type { Translation } from '../types';

export const incidents: Translation<typeof english> = {};
