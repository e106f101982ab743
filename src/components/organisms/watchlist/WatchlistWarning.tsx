import type { ReactElement } from 'react';

import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WatchlistEntry } from '@domain';

import { sizes, spacing } from '@/assets/theme';
import { useScreenReaderMessage } from '@/utils';
import { MAX_NOTE_LENGTH } from '@domain';

import { AppText, Card, Icon } from '../../atoms';
import { TextField } from '../../molecules';

interface WatchlistWarningProps {
  /** Defaults to whether there are `matches`. The server can report a match that is not cached. */
  isListed?: boolean;
  matches: WatchlistEntry[];
  note?: string;
  /** Omit it where the visitor cannot be admitted: the note field is then hidden. */
  onChangeNote?: (note: string) => void;
}

export function WatchlistWarning({
  matches,
  isListed = matches.length > 0,
  note = '',
  onChangeNote,
}: WatchlistWarningProps): ReactElement | null {
  const { t } = useTranslation(['watchlist', 'common']);
  useScreenReaderMessage(isListed ? t('warning.title') : undefined);
  if (!isListed) {
    return null;
  }
  const isNoteTooLong = note.trim().length > MAX_NOTE_LENGTH;

  return (
    <Card borderTone="danger">
      <View style={styles.heading}>
        <Icon icon={ShieldAlert} size={sizes.headerIcon} tone="danger" />
        <AppText role="heading" style={styles.title} tone="danger" variant="header">
          {t('warning.title')}
        </AppText>
      </View>
      {matches.length === 0 && <AppText>{t('warning.noDetails')}</AppText>}
      {matches.map(({ id, kind, reason, value }) => (
        <View accessible key={id}>
          <AppText variant="label">
            {t(`common:watchlistKinds.${kind}`)}: {value}
          </AppText>
          <AppText>{reason}</AppText>
        </View>
      ))}
      {onChangeNote && (
        <TextField
          error={isNoteTooLong ? t('common:fields.tooLong', { max: MAX_NOTE_LENGTH }) : undefined}
          hint={t('warning.noteHint')}
          label={t('warning.note')}
          onChangeText={onChangeNote}
          returnKeyType="done"
          value={note}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
