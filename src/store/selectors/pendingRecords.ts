import { createSelector } from '@reduxjs/toolkit';

import type { AccessEvent, StaffMember, Visit } from '@domain';

import { applyExit, createEntryEvent, createExitEvent, createVisit } from '@domain';

import type { OutboxItem, SendState } from '../outboxItems';

import { hasItemFailed } from '../outboxItems';
import { selectSessionUser } from './session';
import { selectOutboxItems } from './sync';

interface ExpectedRecords {
  events: AccessEvent[];
  /** The visit that the item opens. */
  visit?: Visit;
}

// Keeps each record's identity across store changes, so that its list row does not render again.
const expectedRecordsByPayload = new WeakMap<object, ExpectedRecords>();

/** The records that the server will store for `item`. */
function createExpectedRecords(item: OutboxItem, guard: StaffMember): ExpectedRecords {
  switch (item.kind) {
    case 'denial':
      return { events: [item.payload] };
    case 'entry': {
      const { entry, missedVisits, pass } = item.payload;
      const visit = createVisit(entry, guard, pass);
      return { events: [...missedVisits.map(createExitEvent), createEntryEvent(visit)], visit };
    }
    case 'exit':
      return { events: [createExitEvent(applyExit(item.payload.visit, item.payload.exit, guard))] };
    default:
      return { events: [] };
  }
}

export const selectPendingRecords = createSelector(
  [selectOutboxItems, selectSessionUser],
  (items, user) => {
    const events = new Map<string, AccessEvent>();
    const exitVisitIds = new Set<string | undefined>();
    const sendStates = new Map<string, SendState>();
    const visits = new Map<string, Visit>();
    if (!user) {
      return { events, exitVisitIds, sendStates, visits };
    }
    for (const item of items) {
      let records = expectedRecordsByPayload.get(item.payload);
      if (!records) {
        records = createExpectedRecords(item, user);
        expectedRecordsByPayload.set(item.payload, records);
      }
      for (const event of records.events) {
        events.set(event.id, event);
        sendStates.set(event.id, hasItemFailed(item) ? 'failed' : 'pending');
        if (event.movement === 'exit') {
          exitVisitIds.add(event.visitId);
        }
      }
      if (records.visit) {
        visits.set(records.visit.id, records.visit);
      }
    }
    return { events, exitVisitIds, sendStates, visits };
  },
);
