import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';

export function ListFooter({ listId }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <View style={layout.columns}>
      <Button
        grow
        kind="tinted"
        label={t('reprice.title')}
        onPress={() => navigation.navigate('Reprice', { listId })}
      />
      <Button grow icon="add" label={t('items.add')} onPress={() => navigation.navigate('ItemEditor', { listId })} />
    </View>
  );
}
