import type { ReactElement } from 'react';

import CarFront from 'lucide-react-native/icons/car-front';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { WatchlistEntry } from '@domain';

import { sizes } from '@/assets/theme';

import type { RowPosition } from '../../molecules';

import { AppText, IconButton, IconDisc } from '../../atoms';
import { ListRow } from '../../molecules';

export const WATCHLIST_KIND_ICONS = { name: UserX, plate: CarFront };

interface WatchlistRowProps extends RowPosition {
  canRemove: boolean;
  dateText: string;
  entry: WatchlistEntry;
  onRemove: (entry: WatchlistEntry) => void;
}

export const WatchlistRow = memo(function WatchlistRow({
  canRemove,
  dateText,
  entry,
  onRemove,
  ...position
}: WatchlistRowProps): ReactElement {
  const { t } = useTranslation('watchlist');
  return (
    <ListRow
      {...position}
      leading={<IconDisc icon={WATCHLIST_KIND_ICONS[entry.kind]} tone="danger" />}
      subtitle={
        <>
          <AppText variant="subtitle">{entry.reason}</AppText>
          <AppText tone="secondary" variant="caption">
            {t('addedBy', { date: dateText, name: entry.createdByName })}
          </AppText>
        </>
      }
      title={entry.value}
      trailing={
        <IconButton
          icon={Trash2}
          iconSize={sizes.rowIcon}
          isDisabled={!canRemove}
          label={t('remove.label', { value: entry.value })}
          onPress={() => onRemove(entry)}
          tone="secondary"
        />
      }
    />
  );
});
