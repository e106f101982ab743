import type { Device } from '@/device';

import type { Preferences } from '../slices/preferences';

import { DEFAULT_PREFERENCES } from '../slices/preferences';
import { deserializeValue, serializeValue } from './storedFormat';

// Not encrypted: a sign-out deletes the key and keeps the preferences.
const STORAGE_KEY = 'preferences';

export async function readPreferences({ storage }: Pick<Device, 'storage'>): Promise<Preferences> {
  const text = (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY];
  return text ? (deserializeValue(STORAGE_KEY, text) as Preferences) : DEFAULT_PREFERENCES;
}

export function savePreferences(
  { storage }: Pick<Device, 'storage'>,
  preferences: Preferences,
): Promise<void> {
  return storage.setMany({ [STORAGE_KEY]: serializeValue(preferences) });
}
