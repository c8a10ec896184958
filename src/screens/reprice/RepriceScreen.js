import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { ItemFilters } from '../../components/ItemFilters.js';
import { NoMatch } from '../../components/NoMatch.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/ToastHost.js';
import { Waiting } from '../../components/Waiting.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { itemsOfSections, useItemBrowser } from '../../hooks/useItemBrowser.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useListItems } from '../../hooks/useListItems.js';
import { useBulkWork } from '../../hooks/useLongWork.js';
import { useOfferUndo } from '../../hooks/useOfferUndo.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { repriceItems } from '../../store/itemThunks.js';
import { layout } from '../../styles/layout.js';
import { PriceColumn } from './PriceColumn.js';
import { ShiftSheet } from './ShiftSheet.js';
import { usePriceEdits } from './usePriceEdits.js';

/** For a whole list, or only its `itemIds`. */
export function RepriceScreen({ route }) {
  const { listId, itemIds } = route.params;
  const { t } = useWording();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const bulkWork = useBulkWork();
  const offerUndo = useOfferUndo();
  const prompt = usePrompt();
  const { edits, changes, markedIds, blockedIds, type, shift } = usePriceEdits();
  const count = changes.length;
  const leave = useLeaveGuard(count > 0);

  // Fixed when asked for, so that a row does not vanish while its price is being put right.
  const [reviewedIds, setReviewedIds] = useState(null);
  const { items: allItems, isComplete } = useListItems(listId);
  const scope = reviewedIds ?? itemIds;
  const items = useMemo(() => {
    const wanted = new Set(scope);
    return scope ? allItems.filter(({ id }) => wanted.has(id)) : allItems;
  }, [allItems, scope]);
  const browser = useItemBrowser(listId, items);
  const shown = useMemo(() => itemsOfSections(browser.sections), [browser.sections]);

  function review(ids) {
    browser.clear();
    setReviewedIds(ids);
  }

  async function shiftShown() {
    const change = await prompt(ShiftSheet, { count: shown.length });
    if (change) shift(shown, change);
  }

  const save = () =>
    attempt(async () => {
      if (blockedIds.length > 0) {
        review(blockedIds);
        return showToast(t('reprice.fixFirst', { count: blockedIds.length }), { isError: true });
      }
      const saved = await bulkWork(count, () =>
        dispatch(repriceItems(new Map(changes.map(([id, { price }]) => [id, price])))),
      );
      offerUndo(t('reprice.saved', { count }), saved.changes);
      return leave();
    });

  const footer = (
    <>
      {(reviewedIds || markedIds.length > 0) && (
        <Chip
          icon={reviewedIds ? 'list' : 'warning-outline'}
          label={reviewedIds ? t('common.showAll') : t('reprice.showMarked', { count: markedIds.length })}
          onPress={() => review(reviewedIds ? null : markedIds)}
        />
      )}
      <View style={layout.columns}>
        <Button
          grow
          kind="tinted"
          label={t('reprice.shift')}
          disabled={!isComplete || shown.length === 0}
          onPress={shiftShown}
        />
        <Button grow label={t('common.save')} disabled={count === 0} onPress={save} />
      </View>
    </>
  );

  return (
    <Screen title={t('reprice.title')} subtitle={t('reprice.changed', { count })} footer={footer}>
      <ItemFilters browser={browser} />
      {shown.length > 0 && (
        <PriceColumn items={shown} edits={edits} viewKey={`${browser.viewKey}${Boolean(reviewedIds)}`} onType={type} />
      )}
      {shown.length === 0 && (isComplete ? <NoMatch onClear={browser.clear} /> : <Waiting />)}
    </Screen>
  );
}
