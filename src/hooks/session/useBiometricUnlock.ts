import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectSessionPhase, updateStatus } from '@/store';
import { selectIsPanicScreenOpen } from '@/store/selectors/panic';

import { useBiometricAvailability } from './useBiometricAvailability';

export interface BiometricUnlock {
  canUnlock: boolean;
  hasFailed: boolean;
  isPrompting: boolean;
  showPrompt(): Promise<void>;
}

/** Shows the prompt automatically once, so that cancelling leaves the lock screen usable. */
export function useBiometricUnlock(): BiometricUnlock {
  const { t } = useTranslation(['session', 'common']);
  const { device, store } = useRuntime();
  const isAvailable = useBiometricAvailability();
  const isAllowed = useStoreSelector(
    (state) => state.preferences.isBiometricUnlockEnabled && selectSessionPhase(state) === 'locked',
  );
  const visibility = useSyncExternalStore(device.appState.subscribe, device.appState.getVisibility);
  const isPanicScreenOpen = useStoreSelector(selectIsPanicScreenOpen);
  const [promptState, setPromptState] = useState<'cancelled' | 'failed' | 'open' | 'success'>();
  const hasPromptedRef = useRef(false);
  const canUnlock = isAllowed && isAvailable === true;

  const showPrompt = useCallback(async (): Promise<void> => {
    hasPromptedRef.current = true;
    setPromptState('open');
    const outcome = await device.biometrics.authenticateUser({
      cancelLabel: t('common:actions.cancel'),
      fallbackLabel: t('lock.usePasscode'),
      promptMessage: t('lock.biometricPrompt'),
    });
    setPromptState(outcome);
    if (outcome === 'success') {
      store.dispatch(updateStatus({ isLocked: false }));
    }
  }, [device, store, t]);

  useEffect(() => {
    if (canUnlock && visibility === 'foreground' && !isPanicScreenOpen && !hasPromptedRef.current) {
      void showPrompt();
    }
  }, [canUnlock, isPanicScreenOpen, showPrompt, visibility]);

  return {
    canUnlock,
    hasFailed: promptState === 'failed',
    isPrompting: promptState === 'open',
    showPrompt,
  };
}
