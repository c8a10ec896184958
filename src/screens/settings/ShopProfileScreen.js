import { readShopForm, shopToForm } from '@rateleaf/core/shopForm.js';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { ShopFields } from '../../components/ShopFields.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useWording } from '../../hooks/useWording.js';
import { selectShop } from '../../store/catalogueSlice.js';
import { changeShop } from '../../store/shopThunks.js';

export function ShopProfileScreen() {
  const { t } = useWording();
  const dispatch = useDispatch();
  const form = useForm(shopToForm(useSelector(selectShop)), readShopForm);
  const leave = useLeaveGuard(form.isDirty);
  const save = form.submit(async (_, changed) => {
    if (form.isDirty) await dispatch(changeShop(changed));
    leave();
  });
  return (
    <Screen scrolls title={t('settings.profile')} footer={<Button label={t('common.save')} onPress={save} />}>
      <ShopFields form={form} />
    </Screen>
  );
}
