import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import type { ApiError } from '@/api/errors';
import type { Credentials } from '@/services/tokenStore';

import type { AppThunk } from './thunks';

interface SessionState {
  credentials: Credentials | null;
  /** True after the server refused the token, so that Sign-in can say why it is shown. */
  hasExpired: boolean;
}

const initialState: SessionState = { credentials: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<Credentials>) => ({
      credentials: payload,
      hasExpired: false,
    }),
    sessionEnded: (_, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      credentials: null,
      hasExpired: payload.hasExpired,
    }),
  },
  selectors: {
    selectToken: (state) => state.credentials?.token,
    selectUserId: (state) => state.credentials?.userId,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectUserId, selectHasSessionExpired } = sessionSlice.selectors;

function openSession(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    await storage.openUser(credentials.userId);
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionStarted(credentials));
  };
}

/** Loads the stored state at launch. Rejects, and overwrites nothing, if it cannot be read. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, storage }) => {
    await storage.openDevice();
    const credentials = await services.tokenStore.loadCredentials();
    if (credentials) await dispatch(openSession(credentials));
  };
}

export function startSession({ token, userId }: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    await services.tokenStore.saveCredentials({ token, userId });
    await dispatch(openSession({ token, userId }));
  };
}

/** Signs out on this device. The user's shelf and queued captures stay stored. */
export function endSession({ hasExpired = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, storage }) => {
    dispatch(sessionEnded({ hasExpired }));
    await storage.closeUser();
    await services.tokenStore.deleteCredentials();
  };
}

/** Signs out and deletes the user's records and files from this device. */
export function eraseDeviceData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, storage }) => {
    dispatch(sessionEnded({ hasExpired: false }));
    await storage.closeUser();
    await storage.deleteUser(userId);
    await services.fileStore.deleteUserFiles(userId);
    // Last, so that after an interruption the next launch gets a 401 and erases the rest.
    await services.tokenStore.deleteCredentials();
  };
}

/** Handles a 401. If another device deleted the account, this device's data is deleted too. */
export function endRefusedSession({ code }: ApiError): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    return code === 'account_deleted' && userId
      ? dispatch(eraseDeviceData(userId))
      : dispatch(endSession({ hasExpired: true }));
  };
}
