import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export interface ClockState {
  /** A lower bound of the current time: `serverMs` plus the monotonic time measured since. */
  minimumNowMs: number;
  /** Server time minus the phone's time, at the last server response. */
  offsetMs: number;
  /** The server time of the last server response. */
  serverMs: number;
}

const initialState: ClockState = { minimumNowMs: 0, offsetMs: 0, serverMs: 0 };

export const clockSlice = createSlice({
  initialState,
  name: 'clock',
  reducers: {
    updateClock(state, { payload }: PayloadAction<Partial<ClockState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateClock } = clockSlice.actions;
