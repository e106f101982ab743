import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import type { StaffMember } from '@domain';

export interface SessionUser extends StaffMember {
  email: string;
  /** The server time of the password sign-in; the session lasts SESSION_DURATION_MS from it. */
  signedInAt: number;
}

/** Why the server no longer accepts the account. It locks the app until the next sign-in. */
export type AccessProblem = 'account_disabled' | 'site_changed';

export interface SessionState {
  accessProblem: AccessProblem | null;
  /** The first sign-in of this user on this phone; a renewal keeps it. */
  startedAt: number;
  user: SessionUser | null;
}

const initialState: SessionState = { accessProblem: null, startedAt: 0, user: null };

export const sessionSlice = createSlice({
  initialState,
  name: 'session',
  reducers: {
    endSession: () => initialState,
    setAccessProblem(state, { payload }: PayloadAction<AccessProblem>) {
      state.accessProblem = payload;
    },
    startSession: (state, { payload }: PayloadAction<SessionUser>) => ({
      accessProblem: null,
      startedAt: state.user ? state.startedAt : payload.signedInAt,
      user: payload,
    }),
    updateSessionUser(
      state,
      { payload }: PayloadAction<Partial<Pick<SessionUser, 'displayName' | 'role'>>>,
    ) {
      if (state.user) {
        Object.assign(state.user, payload);
      }
    },
  },
});

export const { endSession, setAccessProblem, startSession, updateSessionUser } =
  sessionSlice.actions;
