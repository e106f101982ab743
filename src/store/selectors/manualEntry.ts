import { createSelector } from '@reduxjs/toolkit';

import type { AccessEvent, SearchableRecord, Unit } from '@domain';

import { splitFoldedWords } from '@domain';

import type { AppState } from '../createStore';

import { selectRecentEvents } from './events';
import { getSearchKey } from './searchKeys';
import { sortByKey } from './sortByKey';

export interface SearchableUnit extends SearchableRecord {
  unit: Unit;
}

const PADDED_DIGIT_COUNT = 10;

/** Pads the numbers, so that A-9 sorts before A-12. */
function getUnitSortKey({ unitLabel }: SearchableUnit): string {
  return splitFoldedWords(unitLabel)
    .flat()
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/** Sorted by label, with the search keys computed in advance of the first keystroke. */
export const selectSearchableUnits = createSelector(
  [(state: AppState) => state.cache.units],
  (units) => {
    const searchableUnits = Object.values(units).map((unit): SearchableUnit => ({
      unit,
      unitLabel: unit.label,
      visitorName: '',
    }));
    searchableUnits.forEach(getSearchKey);
    return sortByKey(searchableUnits, getUnitSortKey);
  },
);

/** The latest entry of each combination of name and plate, newest first. */
export const selectRecentVisitors = createSelector([selectRecentEvents], (events) => {
  const entriesByVisitor = new Map<string, AccessEvent>();
  for (const event of events.filter(({ movement }) => movement === 'entry')) {
    const visitorKey = `${event.visitorName.toLowerCase()}\n${event.plate ?? ''}`;
    if (!entriesByVisitor.has(visitorKey)) {
      entriesByVisitor.set(visitorKey, event);
    }
  }
  return [...entriesByVisitor.values()];
});
