import type { ReactElement } from 'react';

import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@domain';

import type { RowPosition } from '../../molecules';
import type { VisitMarksProps } from './VisitMarks';

import { Avatar, PlateTag } from '../../atoms';
import { ListRow, MetaLine } from '../../molecules';
import { VisitMarks } from './VisitMarks';

interface VisitRowProps extends RowPosition, VisitMarksProps {
  durationText: string;
  onPress: (visitId: string) => void;
  visit: Visit;
}

export const VisitRow = memo(function VisitRow({
  durationText,
  isOverstay,
  onPress,
  sendState,
  visit,
  ...position
}: VisitRowProps): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { companions, plate, unitLabel, visitorName } = visit;
  const labelParts = [
    visitorName,
    t('common:visitor.unit', { label: unitLabel }),
    plate ?? t('common:visitor.onFoot'),
    companions > 0 && t('common:visitor.companions', { count: companions }),
    durationText,
    isOverstay && t('overstay'),
    sendState && t(`common:states.${sendState}`),
  ];

  return (
    <ListRow
      {...position}
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<Avatar name={visitorName} />}
      marks={
        (isOverstay || sendState) && <VisitMarks isOverstay={isOverstay} sendState={sendState} />
      }
      onPress={() => onPress(visit.id)}
      subtitle={
        <MetaLine
          parts={[
            unitLabel,
            plate ? <PlateTag plate={plate} /> : t('common:visitor.onFoot'),
            companions > 0 && `+${companions}`,
          ]}
        />
      }
      title={visitorName}
      trailing={durationText}
    />
  );
});
