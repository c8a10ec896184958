import { useMemo, useState } from 'react';
import { useBackStep } from '../../hooks/useBackStep.js';

/** `ids` is null outside selection mode. `toggle(items)` selects them all, or clears them if they all are selected. */
export function useSelection() {
  const [ids, setIds] = useState(null);
  const actions = useMemo(
    () => ({
      start: () => setIds(new Set()),
      end: () => setIds(null),
      toggle: (items) =>
        setIds((current) => {
          const next = new Set(current);
          const change = items.every(({ id }) => next.has(id)) ? 'delete' : 'add';
          for (const { id } of items) next[change](id);
          return next;
        }),
    }),
    [],
  );
  useBackStep(ids && actions.end);
  return { ids, ...actions };
}
