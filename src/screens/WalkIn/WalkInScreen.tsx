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

  if (walkIn) {
    return <WalkInRequest onBack={navigation.goBack} walkIn={walkIn} />;
  }
  return (
    <StackScreen onBack={navigation.goBack} title={t('title')}>
      <StateView
        action={{ label: t('title'), onPress: () => navigation.replace('ManualEntry') }}
        hint={t('closed.hint')}
        icon={TimerOff}
        title={t('closed.title')}
      />
    </StackScreen>
  );
}
