import type { ReactElement } from 'react';

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maxFontScales } from '@/assets/theme';

import { Pill, PressableArea } from '../../atoms';

const APPEARANCES = {
  failed: { icon: CloudAlert, tone: 'danger' },
  needs_password: { icon: KeyRound, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'warning' },
  pending: { icon: CloudUpload, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: RefreshCw, tone: 'secondary' },
} as const;

export interface SyncSummary {
  /** The failed actions when `state` is `failed`, otherwise the unsynced ones. */
  actionCount: number;
  isOffline: boolean;
  state: keyof typeof APPEARANCES;
}

export function SyncBadge({
  actionCount,
  isOffline,
  onPress,
  state,
}: SyncSummary & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('dashboard');
  const label = t(`sync.${state}`, { count: actionCount });
  const { icon, tone } = APPEARANCES[state === 'pending' && isOffline ? 'offline' : state];
  return (
    <PressableArea
      accessibilityHint={t('sync.hint')}
      aria-label={label}
      onPress={onPress}
      style={styles.badge}
    >
      <Pill icon={icon} label={label} maxFontScale={maxFontScales.header} tone={tone} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({ badge: { justifyContent: 'center', maxWidth: '50%' } });
