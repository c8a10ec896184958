import { NO_OFFER } from '@rateleaf/core/pricing.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useChooseCategory } from '../../hooks/useChooseCategory.js';
import { useChooseList } from '../../hooks/useChooseList.js';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion.js';
import { useBulkWork } from '../../hooks/useLongWork.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useOfferUndo } from '../../hooks/useOfferUndo.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { deleteItems, moveToCategory, sendToList, setOffer } from '../../store/itemThunks.js';
import { layout } from '../../styles/layout.js';
import { OfferSheet } from './OfferSheet.js';

/** What can be done to many items at once. */
export function SelectionFooter({ listId, selection }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const bulkWork = useBulkWork();
  const chooseCategory = useChooseCategory(listId);
  const chooseList = useChooseList();
  const confirmDeletion = useConfirmDeletion();
  const offerUndo = useOfferUndo();
  const openMenu = useMenu();
  const prompt = usePrompt();
  const ids = [...selection.ids];
  const count = ids.length;

  async function apply(thunk, describe) {
    const result = await bulkWork(count, () => dispatch(thunk));
    offerUndo(describe(result), result.changes);
    selection.end();
  }

  async function recategorise() {
    const categoryId = await chooseCategory();
    if (categoryId !== undefined) await apply(moveToCategory(ids, categoryId), () => t('selection.moved', { count }));
  }

  async function send(title, doneKey, keepOriginals) {
    const targetId = await chooseList(title, { except: listId });
    if (!targetId) return;
    await apply(sendToList(ids, targetId, { keepOriginals }), ({ sentCount, leftCount }) =>
      [t(doneKey, { count: sentCount }), leftCount > 0 && t('selection.leftBehind', { count: leftCount })]
        .filter(Boolean)
        .join(' '),
    );
  }

  async function remove() {
    if (await confirmDeletion(t('selection.deleteTitle', { count }), t('selection.deleteWarning'))) {
      await apply(deleteItems(ids), () => t('selection.deleted', { count }));
    }
  }

  function reprice() {
    navigation.navigate('Reprice', { listId, itemIds: ids });
    selection.end();
  }

  const action = (icon, label, work) => ({ icon, label, run: () => attempt(() => work(label)) });
  const actions = [
    action('albums-outline', t('selection.moveToCategory'), recategorise),
    action('arrow-redo-outline', t('selection.moveToList'), (title) => send(title, 'selection.moved', false)),
    action('copy-outline', t('selection.copyToList'), (title) => send(title, 'selection.copied', true)),
    action('pricetag-outline', t('selection.setOffer'), (title) =>
      prompt(OfferSheet, {
        title,
        onSave: (offer) => apply(setOffer(ids, offer), () => t('selection.offerSet', { count })),
      }),
    ),
    action('close-circle-outline', t('selection.endOffer'), () =>
      apply(setOffer(ids, NO_OFFER), () => t('selection.offerEnded')),
    ),
    { ...action('trash-outline', t('common.delete'), remove), destroys: true },
  ];

  return (
    <View style={layout.columns}>
      <Button grow kind="tinted" label={t('reprice.title')} disabled={count === 0} onPress={reprice} />
      <Button
        grow
        label={t('selection.actions')}
        disabled={count === 0}
        onPress={() => openMenu(t('selection.count', { count }), actions)}
      />
    </View>
  );
}
