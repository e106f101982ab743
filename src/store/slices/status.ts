import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import type { PushPayload, TimeRange, Visit } from '@domain';

import { endSession, startSession } from './session';

/** The state of the running process. It is never stored. */
export interface StatusState {
  /** The user whose token the Auth SDK holds; undefined until the SDK has started. */
  authUserId?: string | null;
  /** The visit of the latest exit that the server rejected as a double exit. */
  doubleExitVisit: Visit | null;
  /** True while every listener and download is in sync with the server. */
  isCaughtUp: boolean;
  isLocked: boolean;
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  isSessionExpired: boolean;
  /** The notification that the user opened, until the app has navigated to its subject. */
  openedPush: PushPayload | null;
  pushState: 'registered' | 'unavailable' | 'unknown';
  /** The current day in the site's timezone. */
  today: TimeRange | null;
}

const initialState: StatusState = {
  doubleExitVisit: null,
  isCaughtUp: false,
  isLocked: true,
  isNetworkConnected: true,
  isServerReachable: true,
  isSessionExpired: false,
  openedPush: null,
  pushState: 'unknown',
  today: null,
};

export const statusSlice = createSlice({
  extraReducers: (builder) => {
    builder.addCase(startSession, (state, { payload }) => ({
      ...state,
      authUserId: payload.userId,
      isLocked: false,
      isServerReachable: true,
      isSessionExpired: false,
    }));
    builder.addCase(endSession, ({ authUserId, isNetworkConnected }) => ({
      ...initialState,
      authUserId,
      isNetworkConnected,
    }));
  },
  initialState,
  name: 'status',
  reducers: {
    updateStatus(state, { payload }: PayloadAction<Partial<StatusState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateStatus } = statusSlice.actions;
