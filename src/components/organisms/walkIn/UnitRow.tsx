import type { ReactElement } from 'react';

import House from 'lucide-react-native/icons/house';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowPosition } from '@/components';
import type { Unit } from '@domain';

import { Icon, ListRow } from '@/components';

interface UnitRowProps extends RowPosition {
  onPress: (unit: Unit) => void;
  unit: Unit;
}

export const UnitRow = memo(function UnitRow({
  onPress,
  unit,
  ...position
}: UnitRowProps): ReactElement {
  const { t } = useTranslation('walkIn');
  const remark = unit.residentUserIds.length === 0 ? t('units.noResident') : undefined;
  return (
    <ListRow
      {...position}
      aria-label={remark ? `${unit.label}, ${remark}` : unit.label}
      leading={<Icon icon={House} tone="accent" />}
      onPress={() => onPress(unit)}
      title={unit.label}
      trailing={remark}
    />
  );
});
