import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { AppNavigation } from '@/navigation/routes';

import { useRuntime } from '@/hooks/app';
import { useFinishEntry } from '@/hooks/gate';
import { admitWithoutCode, askHost } from '@/sync/walkIn';

import type { AdmissionChecks } from './useAdmissionChecks';
import type { ManualEntryForm } from './useManualEntryForm';

interface ManualEntryActions {
  /** Rejects when storage fails. */
  admitByOverride(overrideNote: string): Promise<void>;
  startRequest(): void;
}

/** Both actions require a form that has passed validation. */
export function useManualEntryActions(
  { releaseDraft, restoreDraft, visitor: enteredVisitor }: ManualEntryForm,
  { watchlistMatches }: AdmissionChecks,
): ManualEntryActions {
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const { confirmAdmission } = useFinishEntry();
  const [visitId] = useState(() => createUuid());
  // A note can remain from a name or plate that the guard has since corrected.
  const visitor =
    watchlistMatches.length > 0 ? enteredVisitor : { ...enteredVisitor, watchlistNote: undefined };

  return {
    async admitByOverride(overrideNote) {
      // Released first, so that one write replaces the draft with the outbox item.
      releaseDraft();
      try {
        await admitWithoutCode(runtime, visitor, {
          approval: 'override',
          id: visitId,
          overrideNote,
        });
      } catch (error) {
        restoreDraft();
        throw error;
      }
      confirmAdmission(visitor.visitorName);
    },
    startRequest() {
      releaseDraft();
      const walkInRoute = { name: 'WalkIn', params: { walkInId: askHost(runtime, visitor) } };
      // Removes the scan that led here, so that every way of going back reaches the Dashboard.
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), walkInRoute],
        }),
      );
    },
  };
}
