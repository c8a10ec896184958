import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';

export function usePaging(count) {
  const [wanted, turnTo] = useState(0);
  return { index: Math.min(wanted, count - 1), count, turnTo };
}

export function Pager({ paging: { index, count, turnTo }, children }) {
  const { t } = useWording();
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-back"
        label={t('exporting.previous')}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <View style={[layout.grow, layout.wrap, layout.centred]}>
        <Text variant="strong" figures>{`${index + 1} / ${count}`}</Text>
        {children}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('exporting.next')}
        disabled={index === count - 1}
        onPress={() => turnTo(index + 1)}
      />
    </View>
  );
}
