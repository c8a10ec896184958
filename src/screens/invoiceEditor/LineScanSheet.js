import { useState } from 'react';
import { CodeScanner } from '../../components/camera/CodeScanner.js';
import { Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { useFindByCode } from '../../hooks/useFindByCode.js';
import { useWording } from '../../hooks/useWording.js';

/** Stays open for the next item. */
export function LineScanSheet({ listId, onItem, onClose }) {
  const { t, quantity } = useWording();
  const findByCode = useFindByCode();
  const [notice, setNotice] = useState(null);

  async function add(code) {
    const { isKnown, item } = await findByCode(code, listId);
    if (!isKnown) setNotice({ text: t('scan.unknown') });
    const line = item && onItem(item)?.find(({ itemId }) => itemId === item.id);
    if (line)
      setNotice({
        tone: 'green',
        icon: 'checkmark-circle',
        text: `${item.name}: ${quantity(line.qty, line.entryUnit)}`,
      });
  }

  return (
    <Sheet holdsList title={t('invoice.scanItems')} onClose={onClose}>
      <CodeScanner onCode={add}>{notice && <Notice {...notice} />}</CodeScanner>
    </Sheet>
  );
}
