import { useTranslation } from 'react-i18next';

import type { GuardDenial } from '@/components/organisms/gate';
import type { OpenWalkIn, WalkInVisitor } from '@/store/selectors/walkIns';

import { useFloatingMessage } from '@/components';
import { useCallPhone, useRuntime, useStoreSelector } from '@/hooks/app';
import { useFinishEntry } from '@/hooks/gate';
import {
  admitWalkIn,
  askHostAgain,
  cancelWalkIn,
  closeWalkIn,
  denyWalkIn,
  updateWalkIn,
} from '@/sync/walkIn';

export interface WalkInActions {
  /** Rejects when storage fails. */
  admitByOverride(overrideNote: string): Promise<void>;
  admitOnApproval(): Promise<void>;
  /** Absent when the unit has no phone number. */
  callHost?: () => Promise<void>;
  cancelRequest(): void;
  /** Rejects when storage fails. */
  denyEntry(denial: GuardDenial): Promise<void>;
  dismissDecline(): void;
  leaveScreen(): void;
  repeatRequest(): void;
  updateVisitor(changes: Pick<WalkInVisitor, 'photoKey' | 'watchlistNote'>): void;
}

export function useWalkInActions(walkIn: OpenWalkIn): WalkInActions {
  const { t } = useTranslation(['walkIn', 'gate']);
  const runtime = useRuntime();
  const callPhone = useCallPhone();
  const showMessage = useFloatingMessage();
  const { confirmAdmission, returnToDashboard } = useFinishEntry();
  const hostPhone = useStoreSelector((state) => state.cache.units[walkIn.unitId]?.phone);

  async function admitVisitor(overrideNote?: string): Promise<void> {
    await admitWalkIn(runtime, walkIn, overrideNote);
    confirmAdmission(walkIn.visitorName);
  }

  return {
    admitByOverride: admitVisitor,
    admitOnApproval: () =>
      admitVisitor().catch(() =>
        showMessage({ title: t('gate:admission.storageFailed'), tone: 'danger' }),
      ),
    callHost: hostPhone ? () => callPhone(hostPhone) : undefined,
    cancelRequest() {
      cancelWalkIn(runtime, walkIn);
      returnToDashboard({ title: t('cancel.done') });
    },
    async denyEntry(denial) {
      await denyWalkIn(runtime, walkIn, denial);
      returnToDashboard({ title: t('gate:admission.denied') });
    },
    dismissDecline() {
      // After a storage failure the walk-in stays open until its denied event has been recorded.
      if (walkIn.isDeclineRecorded) {
        closeWalkIn(runtime, walkIn);
      }
      returnToDashboard();
    },
    leaveScreen: () => returnToDashboard(),
    repeatRequest: () => askHostAgain(runtime, walkIn),
    updateVisitor: (changes) => updateWalkIn(runtime, walkIn.id, changes),
  };
}
