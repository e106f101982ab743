import type { ReactElement } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StackRouteProps } from '@/navigation/routes';
import type { Pass } from '@domain';

import { spacing } from '@/assets/theme';
import {
  IconLine,
  ListSkeleton,
  SearchField,
  StackScreen,
  StateView,
  VirtualList,
} from '@/components';
import { ExpectedPassRow } from '@/components/organisms/walkIn';
import { useNowMs, useTimeFormatter } from '@/hooks/app';
import { useExpectedPasses } from '@/hooks/expected';
import { getPassRejectionReason } from '@domain';

const EMPTY_STATE_ICONS = { empty: CalendarCheck, noMatch: SearchX, notDownloaded: CloudOff };

export function ExpectedScreen({ navigation }: StackRouteProps<'Expected'>): ReactElement {
  const { t } = useTranslation(['expected', 'walkIn']);
  const [query, setQuery] = useState('');
  const { isOffline, passes, syncedAt } = useExpectedPasses(query);
  const nowMs = useNowMs();
  const { formatAge, formatValidityWindow } = useTimeFormatter();

  // Returns to the Manual Entry that opened this screen, or else replaces this screen.
  const selectPass = useCallback(
    (pass: Pass) => navigation.popTo('ManualEntry', { passId: pass.id }),
    [navigation],
  );

  function renderEmptyState(): ReactElement {
    if (syncedAt === null && !isOffline) {
      return <ListSkeleton rowCount={6} />;
    }
    const loadedState = query.trim() === '' ? 'empty' : 'noMatch';
    const state = syncedAt === null ? 'notDownloaded' : loadedState;
    return (
      <StateView
        action={{ label: t('walkIn:title'), onPress: () => navigation.popTo('ManualEntry') }}
        hint={t(`${state}Hint`)}
        icon={EMPTY_STATE_ICONS[state]}
        title={t(`${state}Title`)}
        tone={state === 'notDownloaded' ? 'warning' : 'accent'}
      />
    );
  }

  return (
    <StackScreen isScrollable={false} onBack={navigation.goBack} title={t('title')}>
      <SearchField onChangeText={setQuery} placeholder={t('search')} value={query} />
      {isOffline && syncedAt !== null && (
        <IconLine
          icon={CloudOff}
          text={t('offline', { age: formatAge(syncedAt, nowMs) })}
          tone="warning"
        />
      )}
      <VirtualList
        contentContainerStyle={styles.list}
        data={passes}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ index, item }) => (
          <ExpectedPassRow
            isFirst={index === 0}
            isLast={index === passes.length - 1}
            onPress={selectPass}
            pass={item}
            rejectionReason={getPassRejectionReason(item, nowMs)}
            validityText={formatValidityWindow(item, nowMs)}
          />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: spacing.lg } });
