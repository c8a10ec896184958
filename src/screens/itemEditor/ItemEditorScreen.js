import { BLANK_ITEM } from '@rateleaf/core/records.js';
import { useState } from 'react';
import { ItemEditor } from './ItemEditor.js';

/** Opens `item`, or a new item, which a scan may give a `code`. */
export function ItemEditorScreen({ route }) {
  const { listId, item, code } = route.params;
  const [{ original, round }, setEditing] = useState({ original: item ?? { ...BLANK_ITEM, listId, code }, round: 0 });
  const startAnother = (kept) => setEditing({ original: { ...BLANK_ITEM, listId, ...kept }, round: round + 1 });
  return <ItemEditor key={round} original={original} onAnother={startAnother} />;
}
