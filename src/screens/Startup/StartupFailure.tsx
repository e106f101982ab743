import type { ReactElement } from 'react';

import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, StackScreen, StateView } from '@/components';

interface StartupFailureProps {
  /** Deletes the stored data. Rejects when that fails. */
  onReset: () => Promise<void>;
  onRetry: () => void;
}

export function StartupFailure({ onReset, onRetry }: StartupFailureProps): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const [resetState, setResetState] = useState<'confirming' | 'failed' | 'idle'>('idle');

  return (
    <StackScreen hasPanicControl={false}>
      <StateView
        hint={t('startup.failedHint')}
        icon={DatabaseZap}
        title={t('startup.failedTitle')}
        tone="warning"
      />
      <Button icon={RefreshCw} label={t('common:actions.retry')} onPress={onRetry} />
      <Button
        label={t('startup.erase')}
        onPress={() => setResetState('confirming')}
        size="medium"
        variant="dangerOutline"
      />
      <ConfirmSheet
        confirmLabel={t('startup.eraseConfirm')}
        isDestructive
        isVisible={resetState !== 'idle'}
        message={t('startup.eraseMessage')}
        onClose={() => setResetState('idle')}
        onConfirm={() => onReset().then(onRetry, () => setResetState('failed'))}
        title={t('startup.eraseTitle')}
      >
        {resetState === 'failed' && <Notice message={t('startup.eraseFailed')} tone="danger" />}
      </ConfirmSheet>
    </StackScreen>
  );
}
