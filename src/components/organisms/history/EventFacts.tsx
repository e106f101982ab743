import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { AccessEvent } from '@domain';

import { AppText, Card, DetailRow, PlateTag } from '@/components';
import { MINUTE_MS } from '@domain';

interface EventFactsProps {
  event: AccessEvent;
  formatDateTime: (instantMs: number) => string;
}

export function EventFacts({ event, formatDateTime }: EventFactsProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { approval, at, companions, guardName, passType, plate, reason, receivedAt } = event;
  const wasSyncedLater = receivedAt !== undefined && receivedAt - at >= MINUTE_MS;

  return (
    <Card>
      <DetailRow label={t('detail.time')} value={formatDateTime(at)} />
      {reason && (
        <DetailRow label={t('detail.reason')} value={t(`common:denialReasons.${reason}`)} />
      )}
      <DetailRow label={t('detail.guard')} value={guardName} />
      {plate ? (
        <DetailRow label={t('common:visitLabels.plate')} value={<PlateTag plate={plate} />} />
      ) : null}
      {companions !== undefined && (
        <DetailRow label={t('common:visitLabels.companions')} value={companions} />
      )}
      {approval && (
        <DetailRow
          label={t('common:visitLabels.approval')}
          value={t(`common:approvals.${approval}`)}
        />
      )}
      {passType && (
        <DetailRow label={t('detail.passType')} value={t(`common:passTypes.${passType}`)} />
      )}
      {wasSyncedLater && (
        <DetailRow label={t('detail.syncedAt')} value={formatDateTime(receivedAt)} />
      )}
    </Card>
  );
}

export function EventNotes({ event }: { event: AccessEvent }): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
  const notes = [
    { label: t(`detail.notes.${event.movement}`), text: event.note },
    { label: t('common:visitLabels.watchlistNote'), text: event.watchlistNote },
  ].filter(({ text }) => text);

  if (notes.length === 0) {
    return null;
  }
  return (
    <Card>
      {notes.map(({ label, text }) => (
        <DetailRow key={label} label={label} layout="stacked" value={<AppText>{text}</AppText>} />
      ))}
    </Card>
  );
}
