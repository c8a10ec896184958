// The items of the lists that have been opened, as `{[listId]: {items, isComplete}}`. A plain reducer, because
// drafting and freezing 10,000 records on each save would cost more than the save.
import { compareKeys, sortKey } from '@rateleaf/core/ordering.js';
import { rememberFor } from '@rateleaf/core/rememberFor.js';
import { createAction } from '@reduxjs/toolkit';
import { itemsOfList, leadingItems } from '../database/catalogueQueries.js';
import { recordsStored } from './events.js';

const LEADING_ITEMS = 40;

const itemsRead = createAction('openLists/itemsRead');

const keyOf = rememberFor((item) => `${sortKey(item)}\0${item.id}`);
const inNameOrder = (one, other) => compareKeys(keyOf(one), keyOf(other));

function positionOf(item, items, from) {
  let [low, high] = [from, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (inNameOrder(items[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function mergeInOrder(items, arrivals) {
  const merged = [];
  let next = 0;
  for (const arrival of arrivals.sort(inNameOrder)) {
    for (const end = positionOf(arrival, items, next); next < end; next += 1) merged.push(items[next]);
    merged.push(arrival);
  }
  return merged.concat(items.slice(next));
}

function withChanges(openLists, changes) {
  const records = changes.filter(({ type }) => type === 'Item').map(({ record }) => record);
  if (records.length === 0) return openLists;
  const changedIds = new Set(records.map((record) => record.id));
  const update = ([listId, open]) => {
    const kept = open.items.filter((item) => !changedIds.has(item.id));
    const arrivals = records.filter((record) => !record.deleted && record.listId === listId);
    const isUntouched = kept.length === open.items.length && arrivals.length === 0;
    return [listId, isUntouched ? open : { ...open, items: mergeInOrder(kept, arrivals) }];
  };
  return Object.fromEntries(Object.entries(openLists).map(update));
}

export function openListsReducer(state = {}, action) {
  if (itemsRead.match(action)) {
    const { listId, ...open } = action.payload;
    return { ...state, [listId]: open };
  }
  return recordsStored.match(action) ? withChanges(state, action.payload.changes) : state;
}

export const selectOpenList = (state, listId) => state.openLists[listId];

/** Reads what fills the first screen, which takes the same time for a list of any length. */
export const openList =
  (listId) =>
  (dispatch, getState, { database }) =>
    database.read(async (sql) => {
      if (selectOpenList(getState(), listId)) return;
      const items = (await leadingItems(sql, listId, LEADING_ITEMS)).sort(inNameOrder);
      const isComplete = items.length === (getState().catalogue.tallies[listId]?.itemCount ?? 0);
      dispatch(itemsRead({ listId, items, isComplete }));
    });

/** Holds the database until the store has the items, so that no write can fall between the two. */
export const completeList =
  (listId, onPiece) =>
  (dispatch, getState, { database }) =>
    database.read(async (sql) => {
      if (selectOpenList(getState(), listId)?.isComplete) return;
      dispatch(itemsRead({ listId, items: await itemsOfList(sql, listId, onPiece), isComplete: true }));
    });
