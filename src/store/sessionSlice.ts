import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@/contract/users';

interface TokenLifetime {
  issuedAtMs: number;
  expiresAtMs: number;
}

interface SessionState {
  user: User | null;
  /** The token itself stays in the device's token store. */
  tokenLifetime: TokenLifetime | null;
  /** The session expired, and the navigator has not opened sign-in yet. */
  shouldOpenSignIn: boolean;
  /** The session ended, and the device may still receive its push notifications. */
  shouldUnregisterPush: boolean;
}

const initialState: SessionState = {
  user: null,
  tokenLifetime: null,
  shouldOpenSignIn: false,
  shouldUnregisterPush: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ user: User; tokenLifetime: TokenLifetime }>,
    ) => ({ ...initialState, ...payload }),
    sessionEnded: (_state, { payload }: PayloadAction<{ isExpired: boolean }>) => ({
      ...initialState,
      shouldOpenSignIn: payload.isExpired,
      shouldUnregisterPush: true,
    }),
    userUpdated(state, { payload }: PayloadAction<User>) {
      // A response can arrive after its user signed out.
      if (state.user?.id === payload.id) state.user = payload;
    },
    signInOpened(state) {
      state.shouldOpenSignIn = false;
    },
    pushUnregistered(state) {
      state.shouldUnregisterPush = false;
    },
  },
});

export const { sessionStarted, sessionEnded, userUpdated, signInOpened, pushUnregistered } =
  sessionSlice.actions;
