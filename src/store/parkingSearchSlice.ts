import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EquipmentSize, PowerType } from '@/contract/primitives';
import type { StayParams } from '@/src/navigation/routes';
import { sessionEnded } from './sessionSlice';

export const STAY_PRESETS = ['now', 'tonight', 'tomorrowNight'] as const;
export type StayPreset = (typeof STAY_PRESETS)[number];

/** A preset is stored by name, so that it follows the clock. */
export type StayChoice = StayPreset | StayParams;

export interface ParkingSearch {
  stayChoice: StayChoice;
  /** Null follows the user's default equipment. */
  equipment: EquipmentSize | null;
  power: PowerType;
  view: 'list' | 'map';
  /** The plate of the last checkout, for a driver who has no default plate. */
  lastPlate: string | null;
}

const initialState: ParkingSearch = {
  stayChoice: 'tonight',
  equipment: null,
  power: 'none',
  view: 'list',
  lastPlate: null,
};

export const parkingSearchSlice = createSlice({
  name: 'parkingSearch',
  initialState,
  reducers: {
    parkingSearchChanged: (state, { payload }: PayloadAction<Partial<ParkingSearch>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { parkingSearchChanged } = parkingSearchSlice.actions;
