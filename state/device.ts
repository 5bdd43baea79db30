import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { accountClosed } from './account';

/** What belongs to the device, whoever is signed in. */
export const deviceSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  signInRequest: v.nullable(v.object({ email: v.string(), requestId: v.string(), next: v.string() })),
});
type Device = v.InferOutput<typeof deviceSchema>;
export type ThemePreference = Device['theme'];
export type SignInRequest = NonNullable<Device['signInRequest']>;

const initialState: Device = { theme: 'system', signInRequest: null };

export const device = createSlice({
  name: 'device',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<Device>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, (state) => ({ ...state, signInRequest: null })),
});
