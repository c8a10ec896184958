import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { completeList, openList, selectOpenList } from '../store/openListsSlice.js';
import { useRaise } from './useLookUp.js';
import { useWording } from './useWording.js';

const UNREAD = { items: [], isComplete: false };

/** A list's `items` in name order: first a screenful, then all of them, when `isComplete` turns true. */
export function useListItems(listId) {
  const dispatch = useDispatch();
  const raise = useRaise();
  const { searchEntry } = useWording();
  const open = useSelector((state) => selectOpenList(state, listId)) ?? UNREAD;
  const isUnread = open === UNREAD;

  useEffect(() => {
    if (open.isComplete) return;
    // Each piece is made searchable as it arrives, so that the first key has no such work left to do.
    dispatch(isUnread ? openList(listId) : completeList(listId, (piece) => piece.forEach(searchEntry))).catch(raise);
  }, [dispatch, raise, listId, isUnread, open.isComplete, searchEntry]);
  return open;
}
