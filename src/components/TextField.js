import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { palette, TOUCH_TARGET } from '../styles/tokens.js';
import { fieldBox, FieldFrame } from './FieldFrame.js';
import { useScrollToInput } from './FormScrollView.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  paragraph: { multiline: true, submitBehavior: 'newline', enterKeyHint: undefined, onSubmitEditing: undefined },
  number: { inputMode: 'decimal', selectTextOnFocus: true },
  // The iPhone's number pad has no minus.
  signed: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric', selectTextOnFocus: true },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', ...VERBATIM },
  code: VERBATIM,
  search: { role: 'searchbox', enterKeyHint: 'search', submitBehavior: 'blurAndSubmit', ...VERBATIM },
};

/** `kind` picks the keyboard. A field with no visible `label` needs an `aria-label`. */
export function TextField({
  ref,
  label,
  isRequired,
  error,
  warning,
  hint,
  grow,
  kind = 'text',
  icon,
  prefix,
  suffix,
  accessory,
  boxStyle,
  inputStyle,
  onBlur,
  ...input
}) {
  const { fontFamily, fontSize } = useTheme().typeface.variants.body;
  const [isFocused, setFocused] = useState(false);
  const inputRef = useRef(null);
  const scrollToInput = useScrollToInput();
  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    blur: () => inputRef.current.blur(),
    scrollIntoView: () => scrollToInput?.(inputRef.current),
  }));
  return (
    <FieldFrame {...{ label, isRequired, error, warning, hint, grow }}>
      <View
        style={[
          fieldBox.plain,
          accessory && styles.withAccessory,
          boxStyle,
          isFocused && fieldBox.focused,
          error && fieldBox.wrong,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={palette.muted} />}
        {prefix && <Text colour="muted">{prefix}</Text>}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          enterKeyHint="next"
          submitBehavior="submit"
          placeholderTextColor={kind === 'search' ? palette.slate : palette.muted}
          {...input}
          {...KINDS[kind]}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, kind === 'paragraph' && styles.paragraph, { fontFamily, fontSize }, inputStyle]}
        />
        {suffix && <Text colour="muted">{suffix}</Text>}
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2,
    padding: 0,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  paragraph: { minHeight: 72, paddingVertical: 12, verticalAlign: 'top' },
  withAccessory: { paddingRight: 0 },
});
