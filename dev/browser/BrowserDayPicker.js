import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button.js';
import { Sheet } from '../../src/components/Sheet.js';
import { palette, radius } from '../../src/styles/tokens.js';

export function BrowserDayPicker({ title, day, onClose }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(day);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!chosen} onPress={() => onClose(chosen)} />}
    >
      <input
        type="date"
        aria-label={title}
        max="9999-12-31"
        value={chosen}
        onChange={(event) => setChosen(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}

const inputStyle = {
  padding: 12,
  font: '18px system-ui',
  border: `1px solid ${palette.inputBorder}`,
  borderRadius: radius.input,
};
