import type { AppStore } from '@/store';
import type { PanicAlert } from '@domain';

import { removeDraft, saveDraft } from '@/store';
import { OWN_ALERT_DRAFT_KEY } from '@/store/selectors/panic';

/** Sets the alert that the Panic screen shows, or removes it when `alert` is undefined. */
export function saveOwnAlert(store: AppStore, alert: PanicAlert | undefined): void {
  store.dispatch(
    alert
      ? saveDraft({ draft: { photoKeys: [], values: alert }, draftKey: OWN_ALERT_DRAFT_KEY })
      : removeDraft(OWN_ALERT_DRAFT_KEY),
  );
}
