import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StackRouteProps } from '@/navigation/routes';
import type { WatchlistEntry } from '@domain';

import { spacing } from '@/assets/theme';
import { ActionBar, Button, StackScreen, VirtualList } from '@/components';
import {
  WatchlistEmptyState,
  WatchlistOfflineNotice,
  WatchlistRow,
} from '@/components/organisms/watchlist';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { selectIsOffline, selectWatchlistEntries } from '@/store';

import { AddEntrySheet } from './AddEntrySheet';
import { RemoveEntrySheet } from './RemoveEntrySheet';

export function WatchlistScreen({ navigation }: StackRouteProps<'Watchlist'>): ReactElement {
  const { t } = useTranslation('watchlist');
  const entries = useStoreSelector(selectWatchlistEntries);
  const isLoaded = useStoreSelector(
    (state) => state.cache.loadedCollections.watchlistEntries ?? false,
  );
  const isOffline = useStoreSelector(selectIsOffline);
  const timeFormatter = useTimeFormatter();
  const nowMs = useNowMs();
  const [isAdding, setIsAdding] = useState(false);
  const [entryToRemove, setEntryToRemove] = useState<null | WatchlistEntry>(null);

  const renderEntry: ListRenderItem<WatchlistEntry> = ({ index, item: entry }) => (
    <WatchlistRow
      canRemove={!isOffline}
      dateText={timeFormatter.formatDay(entry.createdAt, nowMs)}
      entry={entry}
      isFirst={index === 0}
      isLast={index === entries.length - 1}
      onRemove={setEntryToRemove}
    />
  );

  return (
    <StackScreen
      footer={
        <ActionBar>
          <Button icon={Plus} label={t('add.open')} onPress={() => setIsAdding(true)} />
        </ActionBar>
      }
      isScrollable={false}
      onBack={navigation.goBack}
      title={t('title')}
    >
      {isOffline && isLoaded && <WatchlistOfflineNotice />}
      <VirtualList
        contentContainerStyle={styles.list}
        data={entries}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<WatchlistEmptyState isLoaded={isLoaded} isOffline={isOffline} />}
        renderItem={renderEntry}
      />
      {isAdding && <AddEntrySheet isOffline={isOffline} onClose={() => setIsAdding(false)} />}
      {entryToRemove && (
        <RemoveEntrySheet entry={entryToRemove} onClose={() => setEntryToRemove(null)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: spacing.lg } });
