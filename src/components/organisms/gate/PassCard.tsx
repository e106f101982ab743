import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pass } from '@domain';

import { spacing } from '@/assets/theme';
import { AppText, Card, DetailRow, Divider, Pill, RecordTitle } from '@/components';
import { useIsLargeText } from '@/utils';

interface PassCardProps {
  pass: Pass;
  /** The validity window, in the site's timezone. */
  validity: string;
}

export function PassCard({ pass, validity }: PassCardProps): ReactElement {
  const { t } = useTranslation(['gate', 'common']);
  const isLargeText = useIsLargeText();
  const usesLeft = pass.type === 'single' ? String(pass.usesLeft ?? 0) : t('pass.noLimit');

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.visitor}>
          <RecordTitle text={pass.visitorName} />
          <AppText tone="secondary">
            {t('pass.visiting')}{' '}
            <AppText weight="bold">{t('common:visitor.unit', { label: pass.unitLabel })}</AppText>
          </AppText>
        </View>
        <Pill label={t(`common:passTypes.${pass.type}`)} tone="accent" />
      </View>
      {pass.status !== 'revoked' && (
        <>
          <Divider />
          <View style={[styles.facts, !isLargeText && styles.factsInRow]}>
            <DetailRow
              label={t('pass.valid')}
              layout="stacked"
              style={!isLargeText && styles.validity}
              value={validity}
            />
            <DetailRow label={t('pass.usesLeft')} layout="stacked" value={usesLeft} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  factsInRow: { flexDirection: 'row' },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  validity: { flex: 1 },
  visitor: { flexGrow: 1, gap: 2, maxWidth: '100%' },
});
