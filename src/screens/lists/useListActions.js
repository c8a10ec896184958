import { useDispatch } from 'react-redux';
import { ListFormSheet } from '../../components/ListFormSheet.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { listName } from '../../hooks/useChooseList.js';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion.js';
import { useBulkWork } from '../../hooks/useLongWork.js';
import { useOfferUndo } from '../../hooks/useOfferUndo.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { deleteList } from '../../store/listThunks.js';
import { DuplicateSheet } from './DuplicateSheet.js';

/** Gives a function from a list to what its menu and its swipe offer. */
export function useListActions() {
  const { t } = useWording();
  const dispatch = useDispatch();
  const prompt = usePrompt();
  const attempt = useAttempt();
  const bulkWork = useBulkWork();
  const confirmDeletion = useConfirmDeletion();
  const offerUndo = useOfferUndo();

  async function remove(list) {
    const name = listName(list, t);
    if (
      !(await confirmDeletion(t('common.deleteNamed', { name }), t('lists.deleteWarning', { count: list.itemCount })))
    )
      return;
    const { changes } = await bulkWork(list.itemCount, () => dispatch(deleteList(list.id)));
    offerUndo(t('common.deletedNamed', { name }), changes);
  }

  return (list) => [
    { icon: 'create-outline', label: t('lists.rename'), run: () => prompt(ListFormSheet, { list }) },
    { icon: 'copy-outline', label: t('lists.duplicate'), run: () => prompt(DuplicateSheet, { list }) },
    { icon: 'trash-outline', label: t('common.delete'), destroys: true, run: () => attempt(() => remove(list)) },
  ];
}
