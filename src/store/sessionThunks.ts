import type { QueryCacheKey } from '@reduxjs/toolkit/query/react';
import { jwtDecode } from 'jwt-decode';
import type { TokenClaims, User } from '@/contract/users';
import { baseApi } from '@/src/api/baseApi';
import { isPrivateCacheKey } from '@/src/api/cacheScope';
import { setAccessToken } from '@/src/api/client';
import type { AppThunk } from './createStore';
import { selectClockOffsetMs } from './serverClockSlice';
import { pushUnregistered, sessionEnded, sessionStarted } from './sessionSlice';

// These are plain thunks: createAsyncThunk would copy the token into its actions.

export interface Credentials {
  token: string;
  user: User;
}

function activateSession({ token, user }: Credentials): AppThunk {
  return (dispatch) => {
    const { role, iat, exp } = jwtDecode<TokenClaims>(token);
    const tokenLifetime = { issuedAtMs: iat * 1000, expiresAtMs: exp * 1000 };
    setAccessToken(token);
    dispatch(sessionStarted({ user: { ...user, role }, tokenLifetime }));
  };
}

function removePrivateEntries(): AppThunk {
  return (dispatch, getState) => {
    const cacheKeys = Object.keys(getState().api.queries).filter(isPrivateCacheKey);
    for (const queryCacheKey of cacheKeys as QueryCacheKey[]) {
      dispatch(baseApi.internalActions.removeQueryResult({ queryCacheKey }));
    }
  };
}

function deactivateSession({ isExpired }: { isExpired: boolean }): AppThunk {
  return (dispatch) => {
    setAccessToken(null);
    dispatch(sessionEnded({ isExpired }));
    dispatch(removePrivateEntries());
  };
}

/** Signs in, or replaces the token of the user who is already signed in. */
export function startSession(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, flushStorage }) => {
    await device.tokenStore.writeToken(credentials.token);
    const previousUser = getState().session.user;
    if (previousUser && previousUser.id !== credentials.user.id) {
      dispatch(deactivateSession({ isExpired: false }));
    }
    dispatch(activateSession(credentials));
    await flushStorage();
  };
}

/** Removes the token, the user's cached data and the push registration. Public data stays. */
export function endSession({ isExpired = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, flushStorage }) => {
    dispatch(deactivateSession({ isExpired }));
    void dispatch(unregisterPushIfNeeded());
    await Promise.all([device.tokenStore.deleteToken(), flushStorage()]);
  };
}

export function unregisterPushIfNeeded(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if (!getState().session.shouldUnregisterPush) return;
    try {
      await device.push.unregister();
      dispatch(pushUnregistered());
    } catch {
      // `shouldUnregisterPush` stays set, so the next launch or reconnection tries again.
    }
  };
}

export function endSessionIfExpired(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { tokenLifetime } = getState().session;
    const serverNowMs = Date.now() + selectClockOffsetMs(getState());
    if (tokenLifetime && tokenLifetime.expiresAtMs <= serverNowMs) {
      await dispatch(endSession({ isExpired: true }));
    }
  };
}

/** Pairs the persisted user with the stored token at launch. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const { user } = getState().session;
    setAccessToken(null);
    try {
      const token = await device.tokenStore.readToken();
      if (user && token) {
        dispatch(activateSession({ token, user }));
        await dispatch(endSessionIfExpired());
      } else if (user) {
        await dispatch(endSession({ isExpired: true }));
      } else {
        // The app can close midway through a sign-out, and the iOS keychain outlives a reinstall.
        dispatch(removePrivateEntries());
        void dispatch(unregisterPushIfNeeded());
        if (token) await device.tokenStore.deleteToken();
      }
    } catch (error) {
      console.warn('The stored token is unreadable; starting signed out.', error);
      dispatch(deactivateSession({ isExpired: user !== null }));
    }
  };
}
