import type { PermissionName, PermissionState } from '@/device';
import type { ApprovalRequest, PanicAlert, PushPayload } from '@domain';

import type { ServicePorts } from '../emulators/config';
import type { RecordedPush } from '../fakes/bridgePushes';
import type { FakeDeviceControls } from '../fakes/createFakeDevice';
import type { Community } from '../seed/types';

export type BiometricsOutcome = 'cancelled' | 'failed' | 'success' | 'unavailable';

/** The state of the fake phone. It persists across a page reload, as across a restart. */
export interface PhoneSettings {
  biometrics: BiometricsOutcome;
  isConnected: boolean;
  permissions: Record<PermissionName, PermissionState>;
}

/** The phone page exposes this as `window.phone`, for the panel and the driver. */
export interface PhoneControls {
  /** Unlike the settings, changes made here last only until the page reloads. */
  device: FakeDeviceControls;
  getSettings(): PhoneSettings;
  getSignedInUserId(): string | undefined;
  receivePush(payload: PushPayload, wasOpened: boolean): void;
  /** Reopens the app as if it had been in the background for `durationMs`. */
  runInBackground(durationMs: number): void;
  updateSettings(changes: Partial<PhoneSettings>): void;
}

/** The response of `GET /api/state`. */
export interface PanelState {
  activePanicAlerts: PanicAlert[];
  /** Increases with every rebuild of the bundle. */
  buildNumber: number;
  community: Community;
  isOffline: boolean;
  pendingApprovals: ApprovalRequest[];
  /** The ports of the fault proxy. */
  ports: ServicePorts;
  /** Newest first. */
  pushes: (RecordedPush & { id: string })[];
}

/** The body of `POST /api/action`. */
export type PanelAction =
  | { alertId: string; type: 'acknowledgePanic' | 'resolvePanic' }
  | { decision: 'approved' | 'declined'; requestId: string; type: 'respondToApproval' }
  | { isOffline: boolean; type: 'setOffline' }
  | { type: 'raisePanic' };
