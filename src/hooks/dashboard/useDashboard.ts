import { shallowEqual } from 'react-redux';

import type { DashboardCounts, SyncStatus } from '@/store/selectors/dashboard';
import type { StaffMember } from '@domain';

import { useStoreSelector } from '@/hooks/app';
import { selectSessionUser, selectSite } from '@/store';
import { selectDashboardCounts, selectSyncStatus } from '@/store/selectors/dashboard';

interface Dashboard {
  counts: DashboardCounts;
  siteName: string | undefined;
  syncStatus: SyncStatus;
  user: StaffMember | null;
}

export function useDashboard(): Dashboard {
  return {
    counts: useStoreSelector(selectDashboardCounts, shallowEqual),
    siteName: useStoreSelector(selectSite)?.name,
    syncStatus: useStoreSelector(selectSyncStatus, shallowEqual),
    user: useStoreSelector(selectSessionUser),
  };
}
