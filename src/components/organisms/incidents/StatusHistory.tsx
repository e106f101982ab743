import type { ReactElement } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import type { Incident } from '@domain';

import { Icon, ListRow, RowGroup } from '@/components';

interface StatusHistoryProps {
  formatTimestamp: (atMs: number) => string;
  incident: Incident;
}

/** The report, then each status change, oldest first. */
export function StatusHistory({ formatTimestamp, incident }: StatusHistoryProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const report = {
    at: incident.createdAt,
    status: 'open',
    userName: t('detail.reportedBy', { name: incident.reportedByName }),
  } as const;

  return (
    <RowGroup>
      {[report, ...incident.statusHistory].map(({ at, status, userName }) => (
        <ListRow
          key={status}
          leading={<Icon icon={CircleCheck} size={24} tone="success" />}
          subtitle={`${userName} · ${formatTimestamp(at)}`}
          title={t(`common:incidentStatuses.${status}`)}
        />
      ))}
    </RowGroup>
  );
}
