import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '@sunweeks/domain/calendarDate';

export interface DeviceState {
  isRehydrated: boolean;
  /** True until the device reports otherwise, so that no offline banner flashes at start-up. */
  isOnline: boolean;
  /** `createStore` sets it before the first render. */
  currentDate: CalendarDate;
}

const initialState: DeviceState = { isRehydrated: false, isOnline: true, currentDate: '' };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    storeRehydrated(state) {
      state.isRehydrated = true;
    },
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    currentDateChanged(state, { payload: currentDate }: PayloadAction<CalendarDate>) {
      state.currentDate = currentDate;
    },
  },
});

export const { storeRehydrated, connectivityChanged, currentDateChanged } = deviceSlice.actions;
