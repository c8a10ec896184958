import { localDay, noonOf } from '@rateleaf/core/days.js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button.js';
import { Sheet } from '../components/Sheet.js';
import { palette } from '../styles/tokens.js';
import { useState } from 'react';

/** A prompt that closes with the chosen day. Android brings its own dialog; iOS draws a calendar inside ours. */
export function PhoneDayPicker({ title, day, onClose }) {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState(day);
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="date"
        value={noonOf(day)}
        onValueChange={(_, date) => onClose(localDay(date))}
        onDismiss={() => onClose()}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={() => onClose(shown)} />}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={palette.blue}
        locale={i18n.language}
        value={noonOf(shown)}
        onValueChange={(_, date) => setShown(localDay(date))}
      />
    </Sheet>
  );
}
