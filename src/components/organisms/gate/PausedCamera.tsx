import type { ReactElement } from 'react';

import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableArea, StateView } from '@/components';

export function PausedCamera({ onResume }: { onResume: () => void }): ReactElement {
  const { t } = useTranslation('gate');
  return (
    <PressableArea aria-label={t('camera.resume')} onPress={onResume} style={styles.area}>
      <StateView hint={t('camera.pausedHint')} icon={Pause} title={t('camera.pausedTitle')} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
