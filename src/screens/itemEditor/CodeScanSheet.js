import { CodeScanner } from '../../components/camera/CodeScanner.js';
import { Sheet } from '../../components/Sheet.js';
import { useWording } from '../../hooks/useWording.js';

/** A prompt that closes with the first code scanned. */
export function CodeScanSheet({ onClose }) {
  const { t } = useWording();
  return (
    <Sheet holdsList title={t('scan.code')} onClose={onClose}>
      <CodeScanner onCode={onClose} />
    </Sheet>
  );
}
