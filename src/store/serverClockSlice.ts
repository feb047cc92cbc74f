import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// Smaller differences are network latency, and applying them would make countdowns jump.
const OFFSET_TOLERANCE_MS = 2000;

export const serverClockSlice = createSlice({
  name: 'serverClock',
  /** `offsetMs` is the server's time minus the phone's. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) state.offsetMs = offsetMs;
    },
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
export const { selectClockOffsetMs } = serverClockSlice.selectors;
