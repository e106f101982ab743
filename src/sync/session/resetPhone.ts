import { removeAuthUser } from '@/data/services/auth';
import { DEFAULT_PREFERENCES, deleteCipherKey, eraseStoredData, savePreferences } from '@/store';

import type { AppDependencies } from '../types';

/** Discards everything that start-up reads, because any of it may be the unreadable part. */
export async function resetPhone({
  device,
  firebase,
}: Pick<AppDependencies, 'device' | 'firebase'>): Promise<void> {
  await eraseStoredData(device);
  await Promise.all([
    deleteCipherKey(device),
    removeAuthUser(firebase),
    savePreferences(device, DEFAULT_PREFERENCES),
  ]);
}
