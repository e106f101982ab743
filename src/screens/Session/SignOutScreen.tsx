import type { ReactElement } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import { ActionBar, Button, ConfirmSheet, NoteField, Notice, StackScreen } from '@/components';
import { ProfileCard, ShiftFiguresCard } from '@/components/organisms/session';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useHandoverForm } from '@/hooks/handover';
import { useSignOut } from '@/hooks/session';
import { selectOwnHandoverNote, selectShiftFigures } from '@/store/selectors/handover';

export function SignOutScreen({ navigation }: StackRouteProps<'SignOut'>): ReactElement | null {
  const { t } = useTranslation(['handover', 'session']);
  const { formatDuration, formatTimestamp } = useTimeFormatter();
  const nowMs = useNowMs();
  const { startedAt, user } = useStoreSelector((state) => state.session);
  const figures = useStoreSelector(selectShiftFigures);
  const ownNote = useStoreSelector(selectOwnHandoverNote);
  const signOut = useSignOut();
  const { control, submitForm } = useHandoverForm(signOut.startSignOut);

  if (!user) {
    return null;
  }

  const shiftStart = t('shiftStart', {
    duration: formatDuration(nowMs - startedAt),
    time: formatTimestamp(startedAt, nowMs),
  });
  const footer = (
    <ActionBar>
      <Button icon={LogOut} label={t('session:signOut.action')} onPress={submitForm} />
    </ActionBar>
  );

  return (
    <StackScreen footer={footer} onBack={navigation.goBack} title={t('title')}>
      <ProfileCard details={[shiftStart]} name={user.displayName} />
      <ShiftFiguresCard figures={figures} />
      {ownNote && (
        <Notice
          message={ownNote.text}
          title={t(ownNote.isQueued ? 'note.queued' : 'note.sent')}
          tone={ownNote.isQueued ? 'warning' : 'success'}
        />
      )}
      <NoteField control={control} label={t('note.label')} placeholder={t('note.placeholder')} />
      <ConfirmSheet {...signOut.blockedSheet} />
    </StackScreen>
  );
}
