import { addLine, lineFromItem, stepLine } from '@rateleaf/core/invoiceLineForm.js';
import { LIMITS } from '@rateleaf/core/limits.js';
import { useMemo } from 'react';
import { showToast } from '../../components/ToastHost.js';
import { useServices } from '../../hooks/useServices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useToday, useWording } from '../../hooks/useWording.js';

/** What can be done to the lines of an invoice form. The functions keep their identity. */
export function useInvoiceLines(form) {
  const { t, describe } = useWording();
  const today = useToday();
  const { haptics, newId, typing } = useServices();
  const { lines } = form.typed;

  /** Gives the lines as they then are, or null past the limit. */
  const add = useStableCallback((line) => {
    const next = addLine(lines, { id: newId(), ...line }, typing);
    if (next.length > LIMITS.invoiceLines) {
      showToast(t('errors.tooManyLines', { limit: LIMITS.invoiceLines }), { isError: true });
      return null;
    }
    haptics.tick();
    form.set('lines', next);
    return next;
  });
  const addItem = useStableCallback((item) => add(lineFromItem(item, describe(item), today)));

  const change = useStableCallback((changed) =>
    form.set(
      'lines',
      lines.map((line) => (line.id === changed.id ? changed : line)),
    ),
  );

  const putBack = useStableCallback((line, index) =>
    form.set('lines', [...lines.slice(0, index), line, ...lines.slice(index)]),
  );
  const remove = useStableCallback((line) => {
    const index = lines.findIndex(({ id }) => id === line.id);
    form.set(
      'lines',
      lines.filter(({ id }) => id !== line.id),
    );
    showToast(t('invoice.lineRemoved', { name: line.name }), { onUndo: () => putBack(line, index) });
  });

  const step = useStableCallback((line, direction) => {
    const stepped = stepLine(line, direction, typing);
    haptics.tick();
    return stepped ? change(stepped) : remove(line);
  });

  return useMemo(() => ({ add, addItem, change, remove, step }), [add, addItem, change, remove, step]);
}
