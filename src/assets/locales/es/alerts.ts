import type { alerts as english } from '../en/alerts';
import type { Translation } from '../types';

export const alerts: Translation<typeof english> = {};
