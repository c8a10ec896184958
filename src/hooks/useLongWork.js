import { useTranslation } from 'react-i18next';
import { ProgressDialog } from '../components/ProgressDialog.js';
import { usePrompt } from './usePrompt.js';

/**
 * `await longWork(title, work, {canCancel})` runs `work(report)` behind a progress dialog. `await report(fraction)`
 * moves the bar, lets the screen draw, and ends the work if it was cancelled; the result is then undefined.
 */
export function useLongWork() {
  const prompt = usePrompt();
  return async (title, work, { canCancel = false } = {}) => {
    const outcome = await prompt(ProgressDialog, { title, work, canCancel });
    if (outcome?.error) throw outcome.error;
    return outcome?.result;
  };
}

const INSTANT_RECORDS = 200;

/** `await bulkWork(recordCount, work)` shows progress only where there are enough records for a wait to be felt. */
export function useBulkWork() {
  const { t } = useTranslation();
  const longWork = useLongWork();
  return (recordCount, work) => (recordCount > INSTANT_RECORDS ? longWork(t('common.saving'), work) : work());
}
