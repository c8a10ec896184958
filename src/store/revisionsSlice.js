import { createSlice } from '@reduxjs/toolkit';
import { photosChanged, recordsStored } from './events.js';

/** Counters that tell a screen when to read the database again. `any` moves with every write. */
export const revisionsSlice = createSlice({
  name: 'revisions',
  initialState: { any: 0, Item: 0, Invoice: 0, Customer: 0, Photo: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(recordsStored, (state, { payload }) => {
        state.any += 1;
        for (const type of new Set(payload.changes.map((change) => change.type))) {
          if (type in state) state[type] += 1;
        }
      })
      .addCase(photosChanged, (state) => {
        state.any += 1;
        state.Photo += 1;
      }),
});
