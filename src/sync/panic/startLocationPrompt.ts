import type { Unsubscribe } from '@/device';
import type { AppState } from '@/store';

import { observeStore, saveDraft, selectSessionPhase } from '@/store';
import { selectOwnAlert, selectUnansweredAlerts } from '@/store/selectors/panic';

import type { Services } from '../types';

// Android still reports `requestable` after one refusal, so the request itself is recorded.
const PROMPT_DRAFT_KEY = 'locationPrompt';

function selectCanPrompt(state: AppState): boolean {
  return (
    selectSessionPhase(state) === 'active' &&
    !state.drafts[PROMPT_DRAFT_KEY] &&
    !selectOwnAlert(state) &&
    selectUnansweredAlerts(state).length === 0
  );
}

/** Requests the location permission once after a sign-in, because a panic alert shows no dialog. */
export function startLocationPrompt({ device, store }: Services): Unsubscribe {
  async function requestPermission(): Promise<void> {
    const permissionState = await device.permissions.getState('location');
    if (permissionState === 'requestable' && selectCanPrompt(store.getState())) {
      store.dispatch(
        saveDraft({ draft: { photoKeys: [], values: true }, draftKey: PROMPT_DRAFT_KEY }),
      );
      await device.permissions.requestPermission('location');
    }
  }

  return observeStore(store, selectCanPrompt, (canPrompt) => canPrompt && void requestPermission());
}
