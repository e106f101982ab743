import type { expected as english } from '../en/expected';
import type { Translation } from '../types';

export const expected: Translation<typeof english> = {};
