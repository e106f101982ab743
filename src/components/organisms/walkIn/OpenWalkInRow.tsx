import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '@/components';

import type { WalkInStyleName } from './walkInStyles';

import { WALK_IN_STYLES } from './walkInStyles';

interface OpenWalkInRowProps {
  onPress: () => void;
  state: WalkInStyleName;
  unitLabel: string;
  visitorName: string;
}

export function OpenWalkInRow({
  onPress,
  state,
  unitLabel,
  visitorName,
}: OpenWalkInRowProps): ReactElement {
  const { t } = useTranslation(['walkIn', 'common']);
  const unitText = t('common:visitor.unit', { label: unitLabel });
  return (
    <ListRow
      aria-label={[visitorName, unitText, t(`states.${state}`)].join(', ')}
      hasChevron
      marks={<Pill {...WALK_IN_STYLES[state]} label={t(`shortStates.${state}`)} />}
      onPress={onPress}
      subtitle={unitText}
      title={visitorName}
    />
  );
}
