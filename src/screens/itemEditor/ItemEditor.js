import { anotherSizeOf, itemToForm, readItemForm } from '@rateleaf/core/itemForm.js';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/ToastHost.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useOfferUndo } from '../../hooks/useOfferUndo.js';
import { useServices } from '../../hooks/useServices.js';
import { useWording } from '../../hooks/useWording.js';
import { deleteItems, saveItem } from '../../store/itemThunks.js';
import { layout } from '../../styles/layout.js';
import { palette } from '../../styles/tokens.js';
import { CustomerLine } from './CustomerLine.js';
import { DetailsCard } from './DetailsCard.js';
import { MeasureCard } from './MeasureCard.js';
import { NameCard } from './NameCard.js';
import { OfferCard } from './OfferCard.js';
import { PriceCard } from './PriceCard.js';

export function ItemEditor({ original, onAnother }) {
  const { t } = useWording();
  const { typing } = useServices();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  const form = useForm(itemToForm(original, typing), readItemForm);
  const leave = useLeaveGuard(form.isDirty);
  const isNew = !original.id;

  const saveThen = (next) =>
    form.submit(async (values, changed) => {
      if (isNew || Object.keys(changed).length > 0) await dispatch(saveItem(original, isNew ? values : changed));
      next(values);
    });

  const saveAndKeep = (keep) =>
    saveThen((saved) => {
      showToast(t('item.saved', { name: saved.name }));
      onAnother(keep(saved));
    });

  const remove = () =>
    attempt(async () => {
      const { changes } = await dispatch(deleteItems([original.id]));
      offerUndo(t('common.deletedNamed', { name: original.name }), changes);
      leave();
    });

  const footer = (
    <>
      <CustomerLine item={form.values} />
      <View style={layout.columns}>
        <Button
          grow
          kind="tinted"
          label={t('item.saveAndAdd')}
          onPress={saveAndKeep(({ categoryId, unit }) => ({ categoryId, unit }))}
        />
        <Button grow label={t('common.save')} onPress={saveThen(leave)} />
      </View>
    </>
  );

  return (
    <Screen
      scrolls
      title={t(isNew ? 'item.create' : 'item.edit')}
      actions={
        !isNew && <IconButton icon="trash-outline" label={t('item.delete')} color={palette.red} onPress={remove} />
      }
      footer={footer}
    >
      <NameCard form={form} listId={original.listId} startsFocused={!original.name} />
      <PriceCard form={form} />
      <MeasureCard form={form} onAnotherSize={saveAndKeep(anotherSizeOf)} />
      <OfferCard form={form} />
      <DetailsCard form={form} />
    </Screen>
  );
}
