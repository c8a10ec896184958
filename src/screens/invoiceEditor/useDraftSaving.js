import { changedFields } from '@rateleaf/core/fields.js';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components/ToastHost.js';
import { useExplain } from '../../hooks/useAttempt.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { deleteDraft, saveDraft } from '../../store/invoiceThunks.js';

// Long enough for the tap's own frame to be drawn first, and too short to close the app in.
const PAUSE_MS = 100;

const isBlank = ({ lines, customer, notes, unread }) =>
  lines.length === 0 && !notes && !unread && !Object.values(customer).some(Boolean);

/** Saves `content` as the draft whenever it changes. `await finish(work)` runs work that ends the draft, and stops saving. */
export function useDraftSaving(draft, content) {
  const dispatch = useDispatch();
  const explain = useExplain();
  const saved = useRef(content);
  const isFinished = useRef(false);

  const save = useStableCallback(async () => {
    const before = saved.current;
    const changed = changedFields(before, content);
    if (isFinished.current || Object.keys(changed).length === 0) return;
    saved.current = content;
    try {
      await dispatch(isBlank(content) ? deleteDraft(draft.id) : saveDraft({ ...draft, ...content }, changed));
    } catch (error) {
      // With nothing counted as saved, the next save sends every field.
      saved.current = {};
      showToast(explain(error), { isError: true });
    }
  });

  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [content, save]);
  useEffect(() => () => void save(), [save]);

  return async function finish(work) {
    isFinished.current = true;
    try {
      return await work();
    } catch (error) {
      isFinished.current = false;
      throw error;
    }
  };
}
