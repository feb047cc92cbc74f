import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Booking } from '@/contract/bookings';
import { sessionEnded } from './sessionSlice';

interface LastOrder {
  /** The order's first booking, whose pass opens after paying. */
  booking?: Booking;
  fetchedAt?: number;
}

const initialState: LastOrder = {};

/** Keeps the reply to a payment, so that the pass shows even if the signal drops right after it. */
export const lastOrderSlice = createSlice({
  name: 'lastOrder',
  initialState,
  reducers: {
    orderPaid: (_state, { payload }: PayloadAction<LastOrder>) => payload,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { orderPaid } = lastOrderSlice.actions;
