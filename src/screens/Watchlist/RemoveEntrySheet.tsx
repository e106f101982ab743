import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { WatchlistEntry } from '@domain';

import { ConfirmSheet, Notice } from '@/components';
import { useWatchlistRemoval } from '@/hooks/watchlist';

interface RemoveEntrySheetProps {
  entry: WatchlistEntry;
  onClose: () => void;
}

export function RemoveEntrySheet({ entry, onClose }: RemoveEntrySheetProps): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const { failure, removeEntry } = useWatchlistRemoval(entry, onClose);
  return (
    <ConfirmSheet
      confirmLabel={t('common:actions.remove')}
      isDestructive
      isVisible
      message={t('remove.message', { value: entry.value })}
      onClose={onClose}
      onConfirm={removeEntry}
      title={t('remove.title')}
    >
      {failure && <Notice message={t(`failures.${failure}`)} tone="danger" />}
    </ConfirmSheet>
  );
}
