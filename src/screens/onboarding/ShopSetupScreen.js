import { readShopForm, regionalDefaults, shopToForm } from '@rateleaf/core/shopForm.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { RegionalCard } from '../../components/RegionalCard.js';
import { Screen } from '../../components/Screen.js';
import { ShopFields } from '../../components/ShopFields.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useServices } from '../../hooks/useServices.js';
import { switchLanguage } from '../../locales/switchLanguage.js';
import { setUpShop } from '../../store/shopThunks.js';

export function ShopSetupScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { region } = useServices();
  const dispatch = useDispatch();
  const form = useForm(shopToForm({}), readShopForm);
  const [regional, setRegional] = useState(() => regionalDefaults(region));
  useLeaveGuard(form.isDirty);

  const save = form.submit((values) => dispatch(setUpShop({ ...values, ...regional, language: i18n.language })));
  const changeRegional = (change) =>
    change.language ? switchLanguage(i18n, change.language) : setRegional({ ...regional, ...change });

  return (
    <Screen
      scrolls
      title={t('shop.setUp')}
      hasBack={navigation.canGoBack()}
      footer={<Button label={t('shop.start')} onPress={save} />}
    >
      <ShopFields form={form} />
      <RegionalCard {...regional} onChange={changeRegional} />
    </Screen>
  );
}
