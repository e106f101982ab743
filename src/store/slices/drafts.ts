import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

/** Unsubmitted form input. The feature that owns a draft key defines the type of `values`. */
export interface Draft<Values = unknown> {
  /** The local photos that the draft uses. Photos that nothing uses are deleted at start-up. */
  photoKeys: string[];
  values: Values;
}

const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  initialState,
  name: 'drafts',
  reducers: {
    removeDraft(state, { payload: draftKey }: PayloadAction<string>) {
      Reflect.deleteProperty(state, draftKey);
    },
    saveDraft(state, { payload }: PayloadAction<{ draft: Draft; draftKey: string }>) {
      state[payload.draftKey] = payload.draft;
    },
  },
});

export const { removeDraft, saveDraft } = draftsSlice.actions;
