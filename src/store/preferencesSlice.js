import { createSlice } from '@reduxjs/toolkit';

/** Small choices that this phone offers again. They are not backed up. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { taxPercent: 0, roundOff: false, billingListId: null },
  reducers: { preferencesSet: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferencesSet } = preferencesSlice.actions;

export const rememberPreferences =
  (choices) =>
  (dispatch, getState, { services }) => {
    dispatch(preferencesSet(choices));
    // Failing to remember a default must not make the action that chose it look failed.
    return services.preferences.write(getState().preferences).catch(services.reportFault);
  };
