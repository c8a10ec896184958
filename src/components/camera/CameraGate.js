import { useEffect, useState } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground.js';
import { useServices } from '../../hooks/useServices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useWording } from '../../hooks/useWording.js';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';
import { Waiting } from '../Waiting.js';

/** Loads the camera library and asks for permission. Once allowed it renders `children(CameraView, onMountError)`. */
export function CameraGate({ children }) {
  const { t } = useWording();
  const { loadCamera, openSystemSettings } = useServices();
  const [{ CameraView, trouble }, setAccess] = useState({});

  const check = useStableCallback(async ({ mayAsk }) => {
    try {
      const { Camera, CameraView: View } = await loadCamera();
      let permission = await Camera.getCameraPermissionsAsync();
      if (mayAsk && !permission.granted && permission.canAskAgain)
        permission = await Camera.requestCameraPermissionsAsync();
      setAccess(permission.granted ? { CameraView: View } : { trouble: 'denied' });
    } catch {
      setAccess({ trouble: 'broken' });
    }
  });

  useEffect(() => {
    check({ mayAsk: true });
  }, [check]);
  // The owner may be back from the system settings. Asking here would loop, as the question itself leaves the app.
  useOnForeground(() => check({ mayAsk: false }));

  if (CameraView) return children(CameraView, () => setAccess({ trouble: 'broken' }));
  if (!trouble) return <Waiting />;
  return trouble === 'denied' ? (
    <EmptyState icon="camera-outline" tone="amber" title={t('camera.deniedTitle')} message={t('camera.denied')}>
      <Button label={t('camera.openSettings')} onPress={openSystemSettings} />
    </EmptyState>
  ) : (
    <EmptyState icon="camera-outline" tone="amber" title={t('camera.brokenTitle')} message={t('camera.broken')}>
      <Button label={t('common.retry')} onPress={() => check({ mayAsk: true })} />
    </EmptyState>
  );
}
