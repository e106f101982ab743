import type { ReactElement } from 'react';

import BellRing from 'lucide-react-native/icons/bell-ring';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

import { CounterCard } from './CounterCard';

const COUNTER_ROWS = [
  [
    { icon: Users, name: 'visitorsInside', tone: 'accent' },
    { icon: BellRing, name: 'activeAlerts', tone: 'danger' },
  ],
  [
    { icon: LogIn, name: 'entriesToday', tone: 'success' },
    { icon: LogOut, name: 'exitsToday', tone: 'secondary' },
  ],
] as const;

export type CounterName = (typeof COUNTER_ROWS)[number][number]['name'];

interface CounterGridProps {
  counts: Record<CounterName, number | null>;
  isCompact: boolean;
  isOffline: boolean;
  onPress: Record<CounterName, () => void>;
}

export function CounterGrid({
  counts,
  isCompact,
  isOffline,
  onPress,
}: CounterGridProps): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <View style={styles.grid}>
      {COUNTER_ROWS.map((counters) => (
        <View key={counters[0].name} style={styles.row}>
          {counters.map(({ icon, name, tone }) => (
            <CounterCard
              count={counts[name]}
              icon={icon}
              isCompact={isCompact}
              isOffline={isOffline}
              key={name}
              label={t(`counters.${name}`)}
              onPress={onPress[name]}
              tone={tone}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
