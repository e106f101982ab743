import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Image from 'lucide-react-native/icons/image';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Siren from 'lucide-react-native/icons/siren';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

import { AppText, Button, Card, IconDisc } from '../../atoms';
import { ButtonRow, MetaLine, SendStatePill } from '../../molecules';

const KIND_DISCS = {
  denial: { icon: Ban, tone: 'danger' },
  entry: { icon: LogIn, tone: 'success' },
  exit: { icon: LogOut, tone: 'secondary' },
  handover: { icon: ClipboardList, tone: 'accent' },
  incident: { icon: FileExclamationPoint, tone: 'warning' },
  panic: { icon: Siren, tone: 'danger' },
  photo: { icon: Image, tone: 'accent' },
} as const;

interface PendingActionCardProps {
  actionId: string;
  attemptCount: number;
  hasFailed: boolean;
  kind: keyof typeof KIND_DISCS;
  lastError?: 'photo_missing' | 'refused' | 'transient' | 'unauthenticated';
  onDismiss: (actionId: string) => void;
  onRetry: (actionId: string) => void;
  photoCount: number;
  subject?: string;
  timeText: string;
}

export const PendingActionCard = memo(function PendingActionCard({
  actionId,
  attemptCount,
  hasFailed,
  kind,
  lastError,
  onDismiss,
  onRetry,
  photoCount,
  subject,
  timeText,
}: PendingActionCardProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const kindLabel = t(`pending.kinds.${kind}`);
  const details = [
    subject && kindLabel,
    timeText,
    photoCount > 0 && t('pending.photos', { count: photoCount }),
    attemptCount > 0 && t('pending.attempts', { count: attemptCount }),
  ];

  return (
    <Card borderTone={hasFailed ? 'danger' : undefined} style={styles.card}>
      <View accessible style={styles.summary}>
        <IconDisc {...KIND_DISCS[kind]} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText numberOfLines={2} style={styles.title} variant="label">
              {subject || kindLabel}
            </AppText>
            <SendStatePill sendState={hasFailed ? 'failed' : 'pending'} />
          </View>
          <MetaLine parts={details} />
          {lastError && (
            <AppText tone={hasFailed ? 'danger' : 'secondary'} variant="subtitle">
              {t(`pending.errors.${lastError}`)}
            </AppText>
          )}
        </View>
      </View>
      {hasFailed && (
        <ButtonRow>
          <Button
            label={t('pending.dismiss')}
            onPress={() => onDismiss(actionId)}
            size="medium"
            variant="dangerOutline"
          />
          <Button
            icon={RefreshCw}
            label={t('common:actions.retry')}
            onPress={() => onRetry(actionId)}
            size="medium"
            variant="outline"
          />
        </ButtonRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  heading: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
});
