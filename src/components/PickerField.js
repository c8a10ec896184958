import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette } from '../styles/tokens.js';
import { fieldBox, FieldFrame } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/** Looks like a text field and opens a picker. */
export function PickerField({ label, text, placeholder, icon, iconColor = palette.muted, onPress, onClear, ...frame }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} {...frame}>
      <View style={layout.row}>
        <Tappable
          aria-label={`${label}: ${text ?? placeholder}`}
          onPress={onPress}
          style={[fieldBox.plain, layout.grow, frame.error && fieldBox.wrong]}
        >
          {icon && <Icon name={icon} size={20} color={iconColor} />}
          <Text colour={text ? 'ink' : 'muted'} style={layout.grow}>
            {text ?? placeholder}
          </Text>
          <Icon name="chevron-down" size={18} color={palette.muted} />
        </Tappable>
        {onClear && Boolean(text) && (
          <IconButton icon="close-circle-outline" label={t('common.clearField', { label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}
