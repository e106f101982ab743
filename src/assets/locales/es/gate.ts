import type { gate as english } from '../en/gate';
import type { Translation } from '../types';

export const gate: Translation<typeof english> = {};
