import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AccessEvent } from '@domain';

import { spacing } from '@/assets/theme';
import { RowGroup, SectionTitle } from '@/components';

import { VisitorRow } from './VisitorRow';

interface VisitorSuggestionsProps {
  /** Nothing is rendered when it is empty. */
  entries: AccessEvent[];
  onSelect: (entry: AccessEvent) => void;
}

export function VisitorSuggestions({
  entries,
  onSelect,
}: VisitorSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('walkIn');
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      <SectionTitle title={t('form.recentVisitors')} />
      <RowGroup>
        {entries.map((entry) => (
          <VisitorRow key={entry.id} onPress={() => onSelect(entry)} visitor={entry} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: spacing.sm } });
