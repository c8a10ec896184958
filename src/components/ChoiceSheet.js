import { View } from 'react-native';
import { MenuRow } from './MenuRow.js';
import { Sheet } from './Sheet.js';

/** A prompt that closes with the `value` of one of `choices`, which are otherwise `MenuRow` props. */
export function ChoiceSheet({ title, choices, selected, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {choices.filter(Boolean).map(({ value, ...row }, index) => (
          <MenuRow
            key={index}
            isChosen={selected === undefined ? undefined : value === selected}
            {...row}
            onPress={() => onClose(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
