import type {
  AccessEvent,
  HandoverNote,
  Incident,
  PanicAlert,
  Pass,
  Visit,
  VisitEntry,
  VisitExit,
} from '@domain';

export interface OutboxPayloads {
  denial: AccessEvent;
  entry: {
    entry: VisitEntry;
    /** The earlier visits on the pass that this entry closes, as cached at Admit. */
    missedVisits: Visit[];
    pass?: Pick<Pass, 'type' | 'validTo'>;
  };
  exit: { exit: VisitExit; visit: Visit };
  handover: HandoverNote;
  incident: Incident;
  panic: PanicAlert;
  photo: {
    /** The id of the item that the photo belongs to; the two count as one action. */
    parentId: string;
    photoKey: string;
  };
}

export type OutboxItemKind = keyof OutboxPayloads;

/** `refused` and `photo_missing` are permanent: the item has failed and is not retried. */
export type OutboxError = 'photo_missing' | 'refused' | 'transient' | 'unauthenticated';

export type SendState = 'failed' | 'pending';

export type OutboxItem<Kind extends OutboxItemKind = OutboxItemKind> = {
  [EachKind in Kind]: {
    attempts: number;
    createdAt: number;
    id: string;
    kind: EachKind;
    lastError?: OutboxError;
    payload: OutboxPayloads[EachKind];
  };
}[Kind];

export function createOutboxItem<Kind extends OutboxItemKind>(fields: {
  createdAt: number;
  id: string;
  kind: Kind;
  payload: OutboxPayloads[Kind];
}): OutboxItem<Kind> {
  return { ...fields, attempts: 0 };
}

export function hasItemFailed({ lastError }: OutboxItem): boolean {
  return lastError === 'refused' || lastError === 'photo_missing';
}

/** Items with the same action id come from one action of the guard. */
export function getActionId(item: OutboxItem): string {
  return item.kind === 'photo' ? item.payload.parentId : item.id;
}
