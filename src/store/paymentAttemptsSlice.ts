import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** A payment without a final outcome. It holds nothing of the request but its idempotency key. */
export interface StoredAttempt {
  /** Names what is being paid for. */
  scope: string;
  key: string;
  /** `confirming`: the outcome is being looked up. `unreceived`: the server has not seen the key. */
  status: 'sending' | 'confirming' | 'unreceived';
  /** By the device clock. */
  sentAtMs: number;
}

const initialState: { items: StoredAttempt[] } = { items: [] };

export const paymentAttemptsSlice = createSlice({
  name: 'paymentAttempts',
  initialState,
  reducers: {
    attemptStarted(state, { payload }: PayloadAction<StoredAttempt>) {
      state.items = [...state.items.filter(({ key }) => key !== payload.key), payload];
    },
    attemptStatusChanged(state, { payload }: PayloadAction<Pick<StoredAttempt, 'key' | 'status'>>) {
      const attempt = state.items.find(({ key }) => key === payload.key);
      if (attempt) attempt.status = payload.status;
    },
    attemptEnded(state, { payload }: PayloadAction<{ key: string }>) {
      state.items = state.items.filter(({ key }) => key !== payload.key);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectAttempts: (state) => state.items,
    selectAttempt: (state, scope: string) => state.items.find((attempt) => attempt.scope === scope),
  },
});

export const { attemptStarted, attemptStatusChanged, attemptEnded } = paymentAttemptsSlice.actions;
export const { selectAttempts, selectAttempt } = paymentAttemptsSlice.selectors;
