import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import type { AppNavigation } from '@/navigation/routes';
import type { Pass } from '@domain';

import { ActionBar, Button } from '@/components';

interface RefusalBarProps {
  /** Replaces "Scan next" for a code that could not be verified. */
  onRetry?: () => void;
  pass?: Pass;
}

/** The footer of a red result, which has no Admit. */
export function RefusalBar({ onRetry, pass }: RefusalBarProps): ReactElement {
  const { t } = useTranslation(['gate', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const visitor = pass && { unitId: pass.unitId, visitorName: pass.visitorName };

  return (
    <ActionBar>
      <Button
        label={t('actions.manualEntry')}
        onPress={() => navigation.replace('ManualEntry', visitor)}
        variant="outline"
      />
      {onRetry ? (
        <Button icon={RotateCw} label={t('common:actions.retry')} onPress={onRetry} />
      ) : (
        <Button icon={ScanLine} label={t('actions.scanNext')} onPress={() => navigation.goBack()} />
      )}
    </ActionBar>
  );
}
