import type { ReactElement } from 'react';

import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/utils';

import { Icon, Pill } from '../../atoms';
import { ListRow } from '../../molecules';

interface SupervisorAlertCounterProps {
  count: number;
  onPress: () => void;
}

export function SupervisorAlertCounter({
  count,
  onPress,
}: SupervisorAlertCounterProps): ReactElement {
  const { i18n, t } = useTranslation('dashboard');
  const label = t('counters.supervisorAlerts');
  const countText = formatNumber(count, i18n.language);
  const tone = count > 0 ? 'warning' : 'secondary';
  return (
    <ListRow
      aria-label={`${label}: ${countText}`}
      hasChevron
      leading={<Icon icon={ShieldAlert} tone={tone} />}
      onPress={onPress}
      title={label}
      trailing={<Pill label={countText} tone={tone} />}
    />
  );
}
