import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText, Avatar, Notice, Pill, StackScreen } from '@/components';
import { useStoreSelector } from '@/hooks/app';
import {
  selectIsOffline,
  selectSessionPhase,
  selectSessionUser,
  selectUnsyncedActionCount,
} from '@/store';
import { useIsShortScreen } from '@/utils';

import { ChangeGuardButton } from './ChangeGuardButton';
import { UnlockCard } from './UnlockCard';

export function LockScreen(): ReactElement | null {
  const { t } = useTranslation(['session', 'common']);
  const user = useStoreSelector(selectSessionUser);
  const isExpired = useStoreSelector(selectSessionPhase) === 'expired';
  const accessProblem = useStoreSelector((state) => state.session.accessProblem);
  const isOffline = useStoreSelector(selectIsOffline);
  const unsyncedCount = useStoreSelector(selectUnsyncedActionCount);
  const isShort = useIsShortScreen();
  const signInReason = isExpired ? 'expired' : accessProblem;

  if (!user) {
    return null;
  }

  return (
    <StackScreen contentStyle={styles.content} title={t('common:appName')}>
      <View style={styles.identity}>
        {!isShort && <Avatar name={user.displayName} size={72} />}
        <AppText isCentered numberOfLines={3} variant="title">
          {user.displayName}
        </AppText>
        <View style={styles.pills}>
          <Pill icon={Lock} label={t('lock.title')} />
          {isOffline && !accessProblem && (
            <Pill icon={CloudOff} label={t('common:states.offline')} tone="secondary" />
          )}
          {unsyncedCount > 0 && (
            <Pill
              icon={CloudUpload}
              label={t('lock.unsynced', { count: unsyncedCount })}
              tone="warning"
            />
          )}
        </View>
      </View>
      {signInReason && (
        <Notice
          message={t(`lock.${signInReason}.message`)}
          title={t(`lock.${signInReason}.title`)}
          tone={isExpired ? 'warning' : 'danger'}
        />
      )}
      <UnlockCard submitLabel={t(signInReason ? 'form.signIn' : 'lock.unlock')} />
      <ChangeGuardButton displayName={user.displayName} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, justifyContent: 'center' },
  identity: { alignItems: 'center', gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, justifyContent: 'center' },
});
