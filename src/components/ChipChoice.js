import { View } from 'react-native';
import { layout } from '../styles/layout.js';
import { Chip } from './Chip.js';
import { FieldFrame } from './FieldFrame.js';

/** One of a few `options`, each `{value, label}`. */
export function ChipChoice({ label, showsLabel = true, hint, options, value, onChange, children }) {
  return (
    <FieldFrame label={showsLabel && label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip key={String(option.value)} {...option} isChosen={option.value === value} onPress={onChange} />
        ))}
        {children}
      </View>
    </FieldFrame>
  );
}
