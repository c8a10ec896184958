import { groupBy } from '@rateleaf/core/groupBy.js';
import { bySortOrder } from '@rateleaf/core/ordering.js';
import { SHOP_ID } from '@rateleaf/core/records.js';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { recordsStored } from './events.js';

/** The record types that are few enough to hold in memory from launch. */
export const RESIDENT_TYPES = ['ShopProfile', 'PriceList', 'Category'];

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState: { ShopProfile: {}, PriceList: {}, Category: {}, tallies: {} },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(recordsStored, (state, { payload: { changes, tallies } }) => {
      if (tallies) state.tallies = tallies;
      for (const { type, record } of changes) {
        if (!RESIDENT_TYPES.includes(type)) continue;
        if (record.deleted) delete state[type][record.id];
        else state[type][record.id] = record;
      }
    }),
});

export const selectShop = (state) => state.catalogue.ShopProfile[SHOP_ID];

const selectCategoriesByList = createSelector([(state) => state.catalogue.Category], (categories) =>
  groupBy(Object.values(categories).sort(bySortOrder), (category) => category.listId),
);

const NONE = [];
export const selectCategories = (state, listId) => selectCategoriesByList(state).get(listId) ?? NONE;

/** Items can outlive their list, when one phone adds to a list that another deletes. They get a list without a name. */
export const selectLists = createSelector(
  [(state) => state.catalogue.PriceList, (state) => state.catalogue.tallies],
  (lists, tallies) => {
    const recovered = Object.keys(tallies)
      .filter((id) => !lists[id] && tallies[id].itemCount > 0)
      .map((id) => ({ id, name: null, updatedAt: 0 }));
    return [...Object.values(lists).sort(bySortOrder), ...recovered].map((list) => ({
      ...list,
      itemCount: tallies[list.id]?.itemCount ?? 0,
      changedAt: Math.max(list.updatedAt, tallies[list.id]?.changedAt ?? 0),
    }));
  },
);

export const selectList = (state, listId) => selectLists(state).find((list) => list.id === listId);
