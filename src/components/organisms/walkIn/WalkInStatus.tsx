import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText, Card, IconDisc, ResultBanner } from '@/components';
import { useIsShortScreen, useScreenReaderMessage } from '@/utils';

import type { WalkInStyleName } from './walkInStyles';

import { WALK_IN_STYLES } from './walkInStyles';

interface WalkInStatusProps {
  detail: string;
  state: WalkInStyleName;
}

/** Only an answer of the host gets a coloured banner. */
export function WalkInStatus({ detail, state }: WalkInStatusProps): ReactElement {
  const { t } = useTranslation('walkIn');
  const isShort = useIsShortScreen();
  const title = t(`states.${state}`);
  const isAnswer = state === 'approved' || state === 'declined';
  useScreenReaderMessage(isAnswer ? undefined : title);

  if (isAnswer) {
    return (
      <ResultBanner
        detail={detail}
        status={state === 'approved' ? 'success' : 'danger'}
        title={title}
      />
    );
  }
  return (
    <Card style={[styles.card, !isShort && styles.regularCard]}>
      <IconDisc {...WALK_IN_STYLES[state]} size={isShort ? 48 : 72} />
      <View style={styles.text}>
        <AppText isCentered role="heading" variant="title">
          {title}
        </AppText>
        <AppText isCentered tone="secondary" variant="subtitle">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  regularCard: { paddingVertical: spacing.xxl },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
