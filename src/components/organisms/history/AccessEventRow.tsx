import type { ReactElement } from 'react';

import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SendStateProps } from '@/components';
import type { AccessEvent } from '@domain';

import { IconDisc, ListRow, MetaLine, PlateTag, SendStatePill } from '@/components';

import { MOVEMENT_STYLES } from './movementStyles';

interface AccessEventRowProps extends SendStateProps {
  event: AccessEvent;
  /** One fact after the movement: the reason of a denial, otherwise the unit. */
  isCompact?: boolean;
  isFirst?: boolean;
  isLast?: boolean;
  onPress: (event: AccessEvent) => void;
  timeText: string;
}

export const AccessEventRow = memo(function AccessEventRow({
  event,
  isCompact,
  isFirst,
  isLast,
  onPress,
  sendState,
  timeText,
}: AccessEventRowProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { missedExit, movement, plate, reason, unitLabel, visitorName } = event;
  const title = visitorName || t('common:visitor.unknown');
  const movementText = missedExit ? t('row.missedExit') : t(`common:movements.${movement}`);
  const reasonText = reason && t(`common:denialReasons.${reason}`);
  const unitText = unitLabel && t('common:visitor.unit', { label: unitLabel });
  const stateText = sendState && t(`common:states.${sendState}`);
  const parts = isCompact
    ? [movementText, reasonText ?? unitText]
    : [movementText, unitLabel, plate && <PlateTag plate={plate} />, reasonText];
  const labelParts = [title, movementText, unitText, plate, reasonText, timeText, stateText];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      isFirst={isFirst}
      isLast={isLast}
      leading={<IconDisc {...MOVEMENT_STYLES[movement]} size={isCompact ? 36 : 40} />}
      marks={sendState && <SendStatePill sendState={sendState} />}
      onPress={() => onPress(event)}
      subtitle={<MetaLine parts={parts} />}
      title={title}
      trailing={timeText}
    />
  );
});
