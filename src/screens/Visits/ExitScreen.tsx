import type { ReactElement } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import { ActionBar, Button, NoteField, StackScreen, StateView } from '@/components';
import { VisitCard } from '@/components/organisms/visits';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useExitForm } from '@/hooks/visits';
import { PhotoThumbnail } from '@/screens/Photos';
import { selectEventSendStates, selectSite } from '@/store';
import { getEntryEventId, isOverstay } from '@domain';

export function ExitScreen({ navigation, route }: StackRouteProps<'Exit'>): ReactElement {
  const { visitId } = route.params;
  const { t } = useTranslation('visits');
  const { control, exitEvent, submitForm, visit } = useExitForm(visitId, () =>
    navigation.popTo('Tabs', { screen: 'Dashboard' }),
  );
  const sendState = useStoreSelector(selectEventSendStates).get(getEntryEventId(visitId));
  const site = useStoreSelector(selectSite);
  const timeFormatter = useTimeFormatter();
  const nowMs = useNowMs();

  if (!visit) {
    const state = exitEvent
      ? {
          hint: t('exit.exitGuard', {
            guardName: exitEvent.guardName,
            visitorName: exitEvent.visitorName,
          }),
          icon: LogOut,
          title: t('exit.alreadyExited', {
            time: timeFormatter.formatTimestamp(exitEvent.at, nowMs),
          }),
        }
      : { hint: t('exit.unknownHint'), icon: UserSearch, title: t('exit.unknownTitle') };
    const openInside = (): void => navigation.popTo('Tabs', { screen: 'Inside' });
    return (
      <StackScreen onBack={navigation.goBack} title={t('exit.title')}>
        <StateView {...state} action={{ label: t('exit.backToInside'), onPress: openInside }} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      footer={
        <ActionBar>
          <Button icon={LogOut} label={t('exit.confirm')} onPress={submitForm} />
        </ActionBar>
      }
      onBack={navigation.goBack}
      title={t('exit.title')}
    >
      <VisitCard
        durationText={timeFormatter.formatDuration(Math.max(0, nowMs - visit.entryAt))}
        entryTimeText={timeFormatter.formatDateTime(visit.entryAt, nowMs)}
        isOverstay={isOverstay(visit, site, nowMs)}
        photo={visit.photoKey ? <PhotoThumbnail photoKey={visit.photoKey} size={88} /> : undefined}
        sendState={sendState}
        visit={visit}
      />
      <NoteField control={control} label={t('exit.note')} placeholder={t('exit.notePlaceholder')} />
    </StackScreen>
  );
}
