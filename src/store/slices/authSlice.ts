import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { AuthUser } from '../../services/backendServices';
import type { StoredFormat } from '../persistence/persistSlice';
import { sessionEnded, sessionStarted } from './sessionActions';

export interface AuthState {
  /** Persisted, because Auth can take a minute to start on a stalled network. */
  user: AuthUser | null;
  hasAuthStarted: boolean;
}

export const authStoredFormat: StoredFormat = {
  key: 'auth',
  version: 1,
  schema: z.object({
    user: z
      .object({ uid: z.string(), email: z.string().nullable(), isAppleAccount: z.boolean() })
      .nullable(),
  }),
};

const initialState: AuthState = { user: null, hasAuthStarted: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (_state, { payload: user }) => ({ user, hasAuthStarted: true }))
      .addCase(sessionEnded, () => ({ user: null, hasAuthStarted: true }));
  },
});
