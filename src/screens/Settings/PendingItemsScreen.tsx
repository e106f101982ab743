import type { ReactElement } from 'react';

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StackRouteProps } from '@/navigation/routes';

import { spacing } from '@/assets/theme';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  Notice,
  StackScreen,
  StateView,
  useFloatingMessage,
  VirtualList,
} from '@/components';
import { PendingActionCard } from '@/components/organisms/settings';
import { useNowMs, useRuntime, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useManualSync } from '@/hooks/settings';
import { selectIsOffline } from '@/store';
import { selectPendingActions } from '@/store/selectors/pendingActions';

export function PendingItemsScreen({ navigation }: StackRouteProps<'PendingItems'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { outbox } = useRuntime();
  const { formatTimestamp } = useTimeFormatter();
  const nowMs = useNowMs();
  const runSync = useManualSync();
  const showMessage = useFloatingMessage();
  const actions = useStoreSelector(selectPendingActions);
  const isOffline = useStoreSelector(selectIsOffline);
  const [actionIdToDismiss, setActionIdToDismiss] = useState<string | null>(null);
  const isEmpty = actions.length === 0;

  function dismissAction(actionId: string): void {
    outbox.dismissAction(actionId);
    setActionIdToDismiss(null);
    showMessage({ title: t('pending.dismissed'), tone: 'info' });
  }

  const footer = !isEmpty && (
    <ActionBar>
      <Button icon={RefreshCw} label={t('sync.title')} onPress={runSync} />
    </ActionBar>
  );
  const offlineNotice = (
    <Notice
      icon={CloudOff}
      message={t('pending.offlineMessage')}
      title={t('common:states.offline')}
      tone="warning"
    />
  );

  return (
    <StackScreen
      footer={footer}
      isScrollable={isEmpty}
      onBack={navigation.goBack}
      title={t('pending.title')}
    >
      {isEmpty ? (
        <StateView
          hint={t('pending.emptyHint')}
          icon={CloudCheck}
          title={t('pending.emptyTitle')}
          tone="success"
        />
      ) : (
        <VirtualList
          data={actions}
          keyExtractor={({ actionId }) => actionId}
          ListHeaderComponent={isOffline ? offlineNotice : null}
          ListHeaderComponentStyle={styles.header}
          renderItem={({ item: { createdAt, ...action } }) => (
            <PendingActionCard
              {...action}
              onDismiss={setActionIdToDismiss}
              onRetry={outbox.retryAction}
              timeText={formatTimestamp(createdAt, nowMs)}
            />
          )}
        />
      )}
      {actionIdToDismiss !== null && (
        <ConfirmSheet
          confirmLabel={t('pending.dismissConfirm')}
          isDestructive
          isVisible
          message={t('pending.dismissMessage')}
          onClose={() => setActionIdToDismiss(null)}
          onConfirm={() => dismissAction(actionIdToDismiss)}
          title={t('pending.dismissTitle')}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
