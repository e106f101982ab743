import type { ReactElement } from 'react';

import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Incident } from '@domain';

import type { RowPosition } from '../../molecules';

import { IconDisc } from '../../atoms';
import { ListRow, MetaLine } from '../../molecules';

interface AlertIncidentRowProps extends RowPosition {
  incident: Incident;
  onPress: (incidentId: string) => void;
  timeText: string;
}

export const AlertIncidentRow = memo(function AlertIncidentRow({
  incident: { category, id, status, title },
  onPress,
  timeText,
  ...position
}: AlertIncidentRowProps): ReactElement {
  const { t } = useTranslation('common');
  const details = [t(`incidentCategories.${category}`), t(`incidentStatuses.${status}`), timeText];
  return (
    <ListRow
      {...position}
      aria-label={[title, ...details].join(', ')}
      hasChevron
      leading={<IconDisc icon={ShieldAlert} tone="danger" />}
      onPress={() => onPress(id)}
      subtitle={<MetaLine parts={details} />}
      title={title}
    />
  );
});
