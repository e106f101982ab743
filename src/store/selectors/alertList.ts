import { createSelector } from '@reduxjs/toolkit';

import type { Incident, PanicAlert, SupervisorAlert } from '@domain';

import {
  selectActivePanicAlerts,
  selectAlertIncidents,
  selectOpenSupervisorAlerts,
} from './alerts';
import { selectHasSupervisorRights } from './session';

interface RecordItem<Type extends string, ItemRecord> {
  isFirst: boolean;
  isLast: boolean;
  key: string;
  record: ItemRecord;
  type: Type;
}

type AlertSection = 'incidents' | 'panic' | 'review';

export type AlertListItem =
  | { key: AlertSection; recordCount: number; type: 'heading' }
  | RecordItem<'incidents', Incident>
  | RecordItem<'panic', PanicAlert>
  | RecordItem<'review', SupervisorAlert>;

function createSection<Type extends AlertSection, ItemRecord extends { id: string }>(
  type: Type,
  records: ItemRecord[],
): (Extract<AlertListItem, { type: 'heading' }> | RecordItem<Type, ItemRecord>)[] {
  const items = records.map((record, index) => ({
    isFirst: index === 0,
    isLast: index === records.length - 1,
    key: `${type}-${record.id}`,
    record,
    type,
  }));
  return items.length > 0
    ? [{ key: type, recordCount: items.length, type: 'heading' }, ...items]
    : [];
}

/** The sections of the Alerts screen as one list. Unanswered panic alerts come first. */
export const selectAlertListItems = createSelector(
  [
    selectActivePanicAlerts,
    selectAlertIncidents,
    selectOpenSupervisorAlerts,
    selectHasSupervisorRights,
  ],
  (panicAlerts, incidents, supervisorAlerts, hasSupervisorRights): AlertListItem[] => [
    ...createSection('panic', [
      ...panicAlerts.filter(({ state }) => state === 'sent'),
      ...panicAlerts.filter(({ state }) => state !== 'sent'),
    ]),
    ...createSection('incidents', incidents),
    ...createSection('review', hasSupervisorRights ? supervisorAlerts : []),
  ],
);
