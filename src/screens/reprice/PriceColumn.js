import { useState } from 'react';
import { Keyboard } from 'react-native';
import { LongList } from '../../components/LongList.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { PriceRow } from './PriceRow.js';

// Far enough that the field which Next moves to is already drawn.
const DRAW_DISTANCE = 400;

export function PriceColumn({ items, edits, viewKey, onType }) {
  const [inputs] = useState(() => new Map());
  const focusNext = useStableCallback((item) => {
    const next = inputs.get(items[items.indexOf(item) + 1]?.id);
    if (next) next.focus();
    else Keyboard.dismiss();
  });
  return (
    <LongList
      rows={items}
      viewKey={viewKey}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item }) => (
        <PriceRow item={item} edit={edits.get(item.id)} inputs={inputs} onType={onType} onNext={focusNext} />
      )}
    />
  );
}
