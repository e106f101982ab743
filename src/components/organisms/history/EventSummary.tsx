import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AccessEvent } from '@domain';

import { spacing } from '@/assets/theme';
import { AppText, Card, IconDisc, Pill, RecordTitle } from '@/components';

import { MOVEMENT_STYLES } from './movementStyles';

export function EventSummary({ event }: { event: AccessEvent }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { movement, unitLabel, verifiedOffline, visitorName } = event;

  return (
    <Card style={styles.card}>
      <IconDisc {...MOVEMENT_STYLES[movement]} size={56} />
      <View style={styles.content}>
        <RecordTitle text={visitorName || t('common:visitor.unknown')} />
        {unitLabel ? (
          <AppText tone="secondary">{t('common:visitor.unit', { label: unitLabel })}</AppText>
        ) : null}
        <View style={styles.pills}>
          <Pill label={t(`common:movements.${movement}`)} tone={MOVEMENT_STYLES[movement].tone} />
          {verifiedOffline && (
            <Pill icon={CloudOff} label={t('detail.verifiedOffline')} tone="warning" />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', flexDirection: 'row' },
  content: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
});
