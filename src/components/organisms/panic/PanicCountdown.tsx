import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { useScreenReaderMessage } from '@/utils';

import { AppText, Button } from '../../atoms';
import { StackScreen } from '../../templates';
import { PanicIndicator } from './PanicIndicator';

interface PanicCountdownProps {
  hasLocation: boolean;
  onCancel: () => void;
  onSendNow: () => void;
  seconds: number;
}

const INDICATOR_SIZE = 232;

export function PanicCountdown({
  hasLocation,
  onCancel,
  onSendNow,
  seconds,
}: PanicCountdownProps): ReactElement {
  const { t } = useTranslation(['panic', 'common']);
  useScreenReaderMessage(t('countdown.title'));

  // Send now is where the Dashboard has its panic control, so a repeated press does not cancel.
  const buttons = (
    <View style={styles.buttons}>
      <Button label={t('countdown.sendNow')} onPress={onSendNow} variant="outline" />
      <Button label={t('common:actions.cancel')} onPress={onCancel} variant="inverse" />
    </View>
  );

  return (
    <StackScreen contentStyle={styles.content} footer={buttons} hasPanicControl={false}>
      <PanicIndicator fill="panic" isRippling size={INDICATOR_SIZE}>
        <AppText tone="onFill" variant="display">
          {seconds}
        </AppText>
      </PanicIndicator>
      <AppText isCentered role="heading" style={styles.title} variant="title">
        {t('countdown.title')}
      </AppText>
      <AppText isCentered tone="secondary">
        {t(hasLocation ? 'countdown.withLocation' : 'countdown.withoutLocation')}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md, paddingHorizontal: spacing.lg },
  content: { gap: spacing.sm, justifyContent: 'center' },
  title: { marginTop: spacing.lg },
});
