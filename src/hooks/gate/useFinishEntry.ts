import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FloatingMessage } from '@/components';
import type { AppNavigation } from '@/navigation/routes';

import { useFloatingMessage } from '@/components';
import { useRuntime } from '@/hooks/app';
import { selectIsOffline } from '@/store';
import { shortenName } from '@/utils';

interface EntryCompletion {
  confirmAdmission(visitorName: string): void;
  returnToDashboard(message?: FloatingMessage): void;
}

/** Ends a scan, a Manual Entry or a walk-in. A guard who has left the screen is not navigated. */
export function useFinishEntry(): EntryCompletion {
  const { t } = useTranslation('gate');
  const { store } = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const showMessage = useFloatingMessage();

  function returnToDashboard(message?: FloatingMessage): void {
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    }
    if (message) {
      showMessage(message);
    }
  }

  function confirmAdmission(visitorName: string): void {
    returnToDashboard({
      description: selectIsOffline(store.getState()) ? t('admission.admittedOffline') : undefined,
      title: t('admission.admitted', { name: shortenName(visitorName) }),
    });
  }

  return { confirmAdmission, returnToDashboard };
}
