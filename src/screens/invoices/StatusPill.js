import { Pill } from '../../components/Pill.js';
import { useWording } from '../../hooks/useWording.js';

const TONES = { draft: 'amber', issued: 'green', cancelled: 'red' };

export function StatusPill({ status }) {
  const { t } = useWording();
  return <Pill tone={TONES[status]} label={t(`invoice.statuses.${status}`)} />;
}
