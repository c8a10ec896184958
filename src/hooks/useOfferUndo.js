import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../components/ToastHost.js';
import { undoChanges } from '../store/commit.js';
import { useAttempt } from './useAttempt.js';
import { useBulkWork } from './useLongWork.js';

/** `offerUndo(message, changes)` says what a commit did, with a button that takes it back. */
export function useOfferUndo() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const bulkWork = useBulkWork();
  const undo = (changes) =>
    attempt(async () => {
      await bulkWork(changes.length, () => dispatch(undoChanges(changes)));
      showToast(t('common.undone'));
    });
  return (message, changes) => showToast(message, { onUndo: changes.length > 0 ? () => undo(changes) : null });
}
