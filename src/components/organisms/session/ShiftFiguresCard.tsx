import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShiftFigures } from '@domain';

import { maxFontScales, spacing } from '@/assets/theme';
import { formatNumber } from '@/utils';

import { AppText, Card, IconDisc } from '../../atoms';

// In two columns: the guard's movements on the left, what is still open on the right.
const FIGURES = [
  { icon: LogIn, name: 'entryCount', tone: 'success' },
  { icon: Users, name: 'insideCount', tone: 'accent' },
  { icon: LogOut, name: 'exitCount', tone: 'secondary' },
  { icon: FileExclamationPoint, name: 'openIncidentCount', tone: 'warning' },
  { icon: Ban, name: 'denialCount', tone: 'danger' },
  { icon: CloudUpload, name: 'pendingCount', tone: 'warning' },
] as const;

export function ShiftFiguresCard({ figures }: { figures: ShiftFigures }): ReactElement {
  const { i18n, t } = useTranslation('handover');
  return (
    <Card style={styles.card}>
      {FIGURES.map(({ icon, name, tone }) => {
        const label = t(`figures.${name}`);
        const value = formatNumber(figures[name], i18n.language);
        return (
          <View accessible aria-label={`${label}: ${value}`} key={name} style={styles.figure}>
            <IconDisc icon={icon} size={40} tone={figures[name] > 0 ? tone : 'secondary'} />
            <View style={styles.text}>
              <AppText variant="title">{value}</AppText>
              <AppText
                maxFontSizeMultiplier={maxFontScales.compact}
                tone="secondary"
                variant="caption"
              >
                {label}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: {
    alignItems: 'flex-start',
    flexBasis: '45%',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
