import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

/** The progress of the user's own panic alert in the running process. It is never stored. */
export interface PanicState {
  /** Null outside the countdown. */
  countdownSeconds: number | null;
  /** False from the end of the hold until the alert is on disk. */
  isSaved: boolean;
  isScreenOpen: boolean;
  /** When the outbox retries the alert; null until an attempt has failed. */
  nextAttemptAt: number | null;
}

const initialState: PanicState = {
  countdownSeconds: null,
  isSaved: true,
  isScreenOpen: false,
  nextAttemptAt: null,
};

export const panicSlice = createSlice({
  initialState,
  name: 'panic',
  reducers: {
    updatePanic(state, { payload }: PayloadAction<Partial<PanicState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updatePanic } = panicSlice.actions;
