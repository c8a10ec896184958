import { StyleSheet, View } from 'react-native';
import { useWording } from '../hooks/useWording.js';
import { Button } from './Button.js';

export function DeliveryButtons({ saveLabel, onSave, onPrint, onShare }) {
  const { t } = useWording();
  return (
    <View style={styles.buttons}>
      <Button grow kind="tinted" icon="download-outline" label={saveLabel ?? t('delivery.save')} onPress={onSave} />
      {onPrint && <Button grow kind="tinted" icon="print-outline" label={t('delivery.print')} onPress={onPrint} />}
      <Button grow icon="share-social-outline" label={t('delivery.share')} onPress={onShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
