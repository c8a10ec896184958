import { currencySymbol } from '@rateleaf/core/currencies.js';
import { DATE_FORMATS } from '@rateleaf/core/days.js';
import { View } from 'react-native';
import { usePrompt } from '../hooks/usePrompt.js';
import { useToday, useWording } from '../hooks/useWording.js';
import { LANGUAGE_CHOICES, LOCALES } from '../locales/index.js';
import { Card } from './Card.js';
import { ChoiceSheet } from './ChoiceSheet.js';
import { CurrencySheet } from './CurrencySheet.js';
import { MenuRow } from './MenuRow.js';

/** Currency, language and date format. `onChange` receives the one field that changed. */
export function RegionalCard({ currency, dateFormat, onChange }) {
  const { t, language, day } = useWording();
  const today = useToday();
  const prompt = usePrompt();

  const choose = (field, selected, Picker, props) => async () => {
    const choice = await prompt(Picker, { selected, ...props });
    if (choice && choice !== selected) onChange({ [field]: choice });
  };
  const formats = DATE_FORMATS.map((format) => ({ value: format, label: format, detail: day(today, format) }));

  return (
    <Card title={t('shop.regional')}>
      <View>
        <MenuRow
          icon="cash-outline"
          label={t('shop.currency')}
          detail={`${t(`currencies.${currency}`)} (${currencySymbol(currency)})`}
          leadsOn
          onPress={choose('currency', currency, CurrencySheet)}
        />
        <MenuRow
          icon="language-outline"
          label={t('shop.language')}
          detail={LOCALES[language].name}
          leadsOn
          onPress={choose('language', language, ChoiceSheet, { title: t('shop.language'), choices: LANGUAGE_CHOICES })}
        />
        <MenuRow
          icon="calendar-outline"
          label={t('shop.dateFormat')}
          detail={dateFormat}
          leadsOn
          onPress={choose('dateFormat', dateFormat, ChoiceSheet, { title: t('shop.dateFormat'), choices: formats })}
        />
      </View>
    </Card>
  );
}
