import type { ReactElement } from 'react';

import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Siren from 'lucide-react-native/icons/siren';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PressHandler, TimeFormatter } from '@/utils';
import type { PanicAlert } from '@domain';

import { spacing } from '@/assets/theme';
import { formatCoordinates } from '@/utils';

import { AppText, Button, Card, IconDisc, Pill } from '../../atoms';
import { ButtonRow, IconLine } from '../../molecules';

interface PanicAlertCardProps {
  alert: PanicAlert;
  /** True while the alert is only in this phone's outbox. */
  isPending: boolean;
  /** Explains why the card has no buttons. */
  isReadOnly: boolean;
  nowMs: number;
  onAcknowledge?: PressHandler;
  onResolve?: PressHandler;
  timeFormatter: TimeFormatter;
}

const STATE_TONES = { acknowledged: 'success', pending: 'warning', sent: 'danger' } as const;

export function PanicAlertCard({
  alert,
  isPending,
  isReadOnly,
  nowMs,
  onAcknowledge,
  onResolve,
  timeFormatter: { formatAge, formatTimestamp },
}: PanicAlertCardProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { ackAt, ackByName, createdAt, guardName, lat, lng } = alert;
  const serverState = alert.state === 'sent' ? 'sent' : 'acknowledged';
  const state = isPending ? 'pending' : serverState;

  return (
    <Card borderTone={serverState === 'sent' ? 'danger' : undefined}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <IconDisc icon={Siren} size={48} tone="danger" />
          <View style={styles.text}>
            <AppText numberOfLines={3} variant="button">
              {guardName}
            </AppText>
            <AppText tone="secondary" variant="subtitle">
              {formatTimestamp(createdAt, nowMs)} · {formatAge(createdAt, nowMs)}
            </AppText>
          </View>
        </View>
        <Pill label={t(`panic.states.${state}`)} tone={STATE_TONES[state]} />
      </View>
      {lat === undefined || lng === undefined ? (
        <IconLine icon={MapPinOff} text={t('panic.noLocation')} />
      ) : (
        <IconLine icon={MapPin} text={formatCoordinates({ lat, lng })} />
      )}
      {ackAt !== undefined && ackByName !== undefined && (
        <IconLine
          icon={UserCheck}
          text={t('panic.acknowledgedBy', { name: ackByName, time: formatTimestamp(ackAt, nowMs) })}
        />
      )}
      {isReadOnly && state === 'sent' && <IconLine icon={ShieldUser} text={t('panic.readOnly')} />}
      {onResolve && (
        <ButtonRow>
          <Button
            label={t('actions.resolve')}
            onPress={onResolve}
            size="medium"
            variant="outline"
          />
          {onAcknowledge && (
            <Button label={t('actions.acknowledge')} onPress={onAcknowledge} size="medium" />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  identity: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.md,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
