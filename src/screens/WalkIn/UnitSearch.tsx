import type { ReactElement } from 'react';

import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@domain';

import { NotDownloadedView, SearchField, StateView, VirtualList } from '@/components';
import { UnitRow } from '@/components/organisms/walkIn';
import { useUnitSearch } from '@/hooks/walkIn';

/** `onSelect` must be stable, or every row renders again. */
export function UnitSearch({ onSelect }: { onSelect: (unit: Unit) => void }): ReactElement {
  const { t } = useTranslation('walkIn', { keyPrefix: 'units' });
  const [query, setQuery] = useState('');
  const { isLoaded, isOffline, results } = useUnitSearch(query);

  function renderEmptyState(): ReactElement {
    if (!isLoaded) {
      return (
        <NotDownloadedView
          hint={t('notDownloadedHint')}
          isOffline={isOffline}
          rowCount={6}
          title={t('notDownloadedTitle')}
        />
      );
    }
    return query.trim() === '' ? (
      <StateView hint={t('emptyHint')} icon={House} title={t('emptyTitle')} />
    ) : (
      <StateView hint={t('noMatchHint')} icon={SearchX} title={t('noMatchTitle')} />
    );
  }

  return (
    <>
      <SearchField autoFocus onChangeText={setQuery} placeholder={t('search')} value={query} />
      <VirtualList
        data={results}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ unit }) => unit.id}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ index, item }) => (
          <UnitRow
            isFirst={index === 0}
            isLast={index === results.length - 1}
            onPress={onSelect}
            unit={item.unit}
          />
        )}
      />
    </>
  );
}
