import type { panic as english } from '../en/panic';
import type { Translation } from '../types';

export const panic: Translation<typeof english> = {};
