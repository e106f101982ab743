import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorClass } from '@/data/firebase/errors';
import type { WatchlistEntry } from '@domain';

import { useFloatingMessage } from '@/components';
import { useRuntime } from '@/hooks/app';
import { removeWatchlistEntry } from '@/sync/watchlist/watchlistActions';

export function useWatchlistRemoval(
  entry: WatchlistEntry,
  onRemoved: () => void,
): { failure: ErrorClass | null; removeEntry: () => Promise<void> } {
  const { t } = useTranslation('watchlist');
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();
  const [failure, setFailure] = useState<ErrorClass | null>(null);

  async function removeEntry(): Promise<void> {
    setFailure(null);
    const errorClass = await removeWatchlistEntry(runtime, entry.id);
    setFailure(errorClass);
    if (!errorClass) {
      showMessage({ description: entry.value, title: t('remove.removed'), tone: 'success' });
      onRemoved();
    }
  }

  return { failure, removeEntry };
}
