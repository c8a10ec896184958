import { moneyText, readMoney } from '@rateleaf/core/fields.js';
import { priceConcern, shiftPrice } from '@rateleaf/core/repricing.js';
import { useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useToday } from '../../hooks/useWording.js';

/** New prices not yet saved. `edits` maps an item's id to `{text, price, isChange, concern: {code, params, blocks}}`. */
export function usePriceEdits() {
  const { typing } = useServices();
  const today = useToday();
  const [edits, setEdits] = useState(() => new Map());

  function editTo(item, price, text = moneyText(price, typing)) {
    const isChange = price !== item.sellPrice;
    return { text, price, isChange, concern: isChange ? priceConcern(item, price, today) : null };
  }

  const type = useStableCallback((item, text) => {
    const { value, error } = readMoney(text, { ...typing, required: true });
    const edit = error ? { text, isChange: true, concern: { ...error, blocks: true } } : editTo(item, value, text);
    setEdits((current) => new Map(current).set(item.id, edit));
  });

  /** Always from the saved prices, so that trying 5% and then 10% gives 10%. */
  function shift(items, change) {
    const next = new Map(edits);
    for (const item of items) next.set(item.id, editTo(item, shiftPrice(item.sellPrice, change)));
    setEdits(next);
  }

  const changes = useMemo(() => [...edits].filter(([, edit]) => edit.isChange), [edits]);
  const idsWhere = (holds) => changes.filter(([, edit]) => holds(edit.concern)).map(([id]) => id);
  return {
    edits,
    changes,
    markedIds: idsWhere(Boolean),
    blockedIds: idsWhere((concern) => concern?.blocks),
    type,
    shift,
  };
}
