import { cleanText } from '@rateleaf/core/text.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useServices } from '../../hooks/useServices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, radius, space, TOUCH_TARGET } from '../../styles/tokens.js';
import { Footer } from '../Footer.js';
import { IconButton } from '../IconButton.js';
import { TextField } from '../TextField.js';
import { CameraGate } from './CameraGate.js';
import { createScanLatch } from './createScanLatch.js';

const SYMBOLOGIES = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'qr'] };

/** Calls `onCode(text)` for a scanned or typed code, and takes no other until that call has finished. */
export function CodeScanner({ isShown = true, onCode, children }) {
  const { t } = useWording();
  const { haptics, now } = useServices();
  const attempt = useAttempt();
  const [latch] = useState(() => createScanLatch(now));
  const [isTorchOn, setTorchOn] = useState(false);
  const [typed, setTyped] = useState('');

  const onSeen = useStableCallback(({ raw, data }) => {
    // On Android `data` is an interpretation of the code, and `raw` its text.
    const code = cleanText(raw ?? data);
    if (!code || !latch.isNewScan(code)) return;
    attempt(() => {
      haptics.success();
      return onCode(code);
    });
  });

  function submitTyped() {
    const code = cleanText(typed);
    setTyped('');
    if (code) attempt(() => onCode(code));
  }

  const viewfinder = (CameraView, onMountError) => (
    <View style={[styles.viewfinder, layout.centred]}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SYMBOLOGIES}
        onBarcodeScanned={onSeen}
        onCameraReady={latch.cameraStarted}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.frame} />
      <View style={styles.torch}>
        <IconButton
          icon="flashlight-outline"
          label={t('scan.torch')}
          isOn={isTorchOn}
          onPress={() => setTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );

  return (
    <>
      <View style={layout.grow}>{isShown && <CameraGate>{viewfinder}</CameraGate>}</View>
      <Footer>
        {children}
        <TextField
          kind="code"
          icon="barcode-outline"
          label={t('scan.typeCode')}
          value={typed}
          onChangeText={setTyped}
          enterKeyHint="go"
          onSubmitEditing={submitTyped}
          accessory={
            <IconButton icon="arrow-forward" label={t('scan.useCode')} color={palette.blue} onPress={submitTyped} />
          }
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: palette.bar, overflow: 'hidden' },
  frame: {
    width: '76%',
    height: '46%',
    borderWidth: 3,
    borderColor: palette.card,
    borderRadius: radius.sheet,
    boxShadow: `0 0 0 2px ${palette.scrim}`,
  },
  torch: {
    position: 'absolute',
    top: space.card,
    right: space.card,
    borderRadius: TOUCH_TARGET,
    backgroundColor: palette.card,
  },
});
