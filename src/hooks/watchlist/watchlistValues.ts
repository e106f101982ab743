import type { WatchlistEntry, WatchlistKind } from '@domain';

import { normalizeLine } from '@/utils';
import {
  findWatchlistMatches,
  foldText,
  isValidPlate,
  MAX_NAME_LENGTH,
  normalizePlate,
} from '@domain';

export interface WatchlistValues {
  kind: WatchlistKind;
  reason: string;
  value: string;
}

export type ValueProblem = 'duplicate' | 'nameRequired' | 'nameTooLong' | 'plateInvalid';

export function normalizeWatchlistValue(kind: WatchlistKind, text: string): string {
  return kind === 'plate' ? normalizePlate(text) : normalizeLine(text);
}

export function getValueProblem(
  kind: WatchlistKind,
  text: string,
  entries: WatchlistEntry[],
): null | ValueProblem {
  const value = normalizeWatchlistValue(kind, text);
  if (kind === 'plate' && !isValidPlate(value)) {
    return 'plateInvalid';
  }
  if (foldText(value) === '') {
    return 'nameRequired';
  }
  if (value.length > MAX_NAME_LENGTH) {
    return 'nameTooLong';
  }
  const visitor = kind === 'plate' ? { plate: value, visitorName: '' } : { visitorName: value };
  return findWatchlistMatches(entries, visitor).length > 0 ? 'duplicate' : null;
}
