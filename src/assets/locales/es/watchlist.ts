import type { watchlist as english } from '../en/watchlist';
import type { Translation } from '../types';

export const watchlist: Translation<typeof english> = {};
