import { useRef, useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { Button } from '../Button.js';
import { Footer } from '../Footer.js';
import { Sheet } from '../Sheet.js';
import { CameraGate } from './CameraGate.js';

/** A prompt that closes with the address of the picture taken. */
export function PhotoCamera({ onClose }) {
  const { t } = useWording();
  const attempt = useAttempt();
  const camera = useRef(null);
  const [isReady, setReady] = useState(false);
  const shoot = () => attempt(async () => onClose((await camera.current.takePictureAsync()).uri), 'photo.unreadable');

  return (
    <Sheet holdsList title={t('photo.take')} onClose={onClose}>
      <CameraGate>
        {(CameraView, onMountError) => (
          <>
            <CameraView
              ref={camera}
              facing="back"
              onCameraReady={() => setReady(true)}
              onMountError={onMountError}
              style={layout.grow}
            />
            <Footer>
              <Button icon="camera" label={t('photo.shoot')} disabled={!isReady} onPress={shoot} />
            </Footer>
          </>
        )}
      </CameraGate>
    </Sheet>
  );
}
