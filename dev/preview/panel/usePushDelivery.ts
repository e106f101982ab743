import { useEffect, useRef } from 'react';

import type { PanelState, PhoneControls } from '../../browser/types';

/** Passes each new push for the signed-in user to the phone. An offline phone gets it later. */
export function usePushDelivery({ isOffline, pushes }: PanelState, phone?: PhoneControls): void {
  const handledIds = useRef(new Set(pushes.map(({ id }) => id)));

  useEffect(() => {
    if (!phone || isOffline) {
      return;
    }
    for (const { deliveredUserIds, id, payload } of pushes) {
      const isRecipient = deliveredUserIds.some((userId) => userId === phone.getSignedInUserId());
      if (isRecipient && !handledIds.current.has(id)) {
        phone.receivePush(payload, false);
      }
      handledIds.current.add(id);
    }
  }, [isOffline, phone, pushes]);
}
