import type { ReactElement } from 'react';

import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import { StackScreen, StateView } from '@/components';
import { useOpenWalkIn } from '@/hooks/walkIn';

import { WalkInRequest } from './WalkInRequest';

export function WalkInScreen({ navigation, route }: StackRouteProps<'WalkIn'>): ReactElement {
  const { t } = useTranslation('walkIn');
  const walkIn = useOpenWalkIn(route.params.walkInId);
  // The screens below may show the scan that led here, which no longer applies.
  const returnToDashboard = (): void => navigation.popTo('Tabs', { screen: 'Dashboard' });

  if (walkIn) {
    return <WalkInRequest onBack={returnToDashboard} walkIn={walkIn} />;
  }
  return (
    <StackScreen onBack={returnToDashboard} title={t('title')}>
      <StateView
        action={{ label: t('title'), onPress: () => navigation.replace('ManualEntry') }}
        hint={t('closed.hint')}
        icon={TimerOff}
        title={t('closed.title')}
      />
    </StackScreen>
  );
}
