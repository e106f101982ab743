import type { Preferences } from '@/store';

import { useRuntime, useStoreSelector } from '@/hooks/app';
import { updatePreferences } from '@/store';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { store } = useRuntime();
  const preferences = useStoreSelector((state) => state.preferences);
  return [preferences, (changes) => void store.dispatch(updatePreferences(changes))];
}
