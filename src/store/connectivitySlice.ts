import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Connectivity {
  hasNetwork: boolean;
  /** Whether the most recently settled request was answered by the server. */
  isServerReachable: boolean;
}

const initialState: Connectivity = { hasNetwork: true, isServerReachable: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<Partial<Connectivity>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
