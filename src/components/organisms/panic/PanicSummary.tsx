import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PanicAlert } from '@domain';

import { spacing } from '@/assets/theme';
import { useScreenReaderMessage } from '@/utils';

import type { PanicStatus } from './statusAppearance';

import { AppText, Icon } from '../../atoms';
import { PanicIndicator } from './PanicIndicator';
import { getStatusAppearance } from './statusAppearance';

interface PanicSummaryProps {
  alert: PanicAlert;
  /** The time until the next attempt of a queued alert; 0 or less during an attempt. */
  retrySeconds: number;
  status: PanicStatus;
}

const SHORT_WINDOW_HEIGHT = 700;
const INDICATOR_SIZES = { regular: 232, short: 128 };

function getDeliveryDetail(t: TFunction<'panic'>, { reachedCount }: PanicAlert): string {
  if (reachedCount === undefined) {
    return t('detail.notifying');
  }
  return reachedCount === 0 ? t('detail.unreached') : t('detail.reached', { count: reachedCount });
}

function getDetail(t: TFunction<'panic'>, status: PanicStatus, alert: PanicAlert): string {
  switch (status) {
    case 'acknowledged':
      return t('detail.acknowledged', { name: alert.ackByName ?? t('unnamedSupervisor') });
    case 'paused':
      return t('detail.paused');
    case 'queued':
    case 'sending':
      return t('detail.unconfirmed');
    case 'resolved':
      return t('detail.resolved', { name: alert.resolvedByName ?? t('unnamedSupervisor') });
    case 'sent':
      return getDeliveryDetail(t, alert);
  }
}

/** The status of the user's own alert. Each change is announced to screen readers. */
export function PanicSummary({ alert, retrySeconds, status }: PanicSummaryProps): ReactElement {
  const { t } = useTranslation('panic');
  const { height } = useWindowDimensions();
  const size = INDICATOR_SIZES[height < SHORT_WINDOW_HEIGHT ? 'short' : 'regular'];
  const { fill, icon, onFill, titleTone } = getStatusAppearance(status, alert);
  const title = t(`status.${status}`);
  const detail = getDetail(t, status, alert);
  useScreenReaderMessage(`${title}. ${detail}`);

  return (
    <View style={styles.summary}>
      <PanicIndicator fill={fill} isRippling={alert.state === 'sent'} size={size}>
        <Icon icon={icon} size={size / 4} tone={onFill} />
      </PanicIndicator>
      <AppText isCentered role="heading" style={styles.title} tone={titleTone} variant="title">
        {title}
      </AppText>
      <AppText isCentered tone="secondary">
        {detail}
      </AppText>
      {status === 'queued' && (
        <AppText isCentered tone="secondary" weight="semibold">
          {retrySeconds > 0
            ? t('detail.nextAttempt', { seconds: retrySeconds })
            : t('detail.tryingNow')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
