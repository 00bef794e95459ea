import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoredFormat } from '../persistence/persistSlice';
import { sessionEnded } from './sessionActions';

export interface SearchState {
  keyword: string;
}

export const searchStoredFormat: StoredFormat = {
  key: 'search',
  version: 1,
  schema: z.object({ keyword: z.string() }),
};

const initialState: SearchState = { keyword: '' };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    keywordChanged(state, { payload: keyword }: PayloadAction<string>) {
      state.keyword = keyword;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { keywordChanged } = searchSlice.actions;
