import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAttempt } from '../hooks/useAttempt.js';
import { useGalleryPhoto } from '../hooks/useGalleryPhoto.js';
import { useMenu } from '../hooks/useMenu.js';
import { usePrompt } from '../hooks/usePrompt.js';
import { useWording } from '../hooks/useWording.js';
import { keepPhoto } from '../store/photoThunks.js';
import { layout } from '../styles/layout.js';
import { palette, radius } from '../styles/tokens.js';
import { PhotoCamera } from './camera/PhotoCamera.js';
import { Icon } from './Icon.js';
import { StoredPhoto } from './StoredPhoto.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';
import { Waiting } from './Waiting.js';

/** A dashed tile for a photo from the gallery or the camera. Its `value` is the photo's hash. */
export function PhotoField({ label, size, value, onChange }) {
  const { t } = useWording();
  const { captureHost, pickPhoto } = useGalleryPhoto();
  const dispatch = useDispatch();
  const prompt = usePrompt();
  const openMenu = useMenu();
  const attempt = useAttempt();
  const [isKeeping, setKeeping] = useState(false);

  const takeFrom = (source) => () =>
    attempt(async () => {
      const uri = await source();
      if (!uri) return;
      setKeeping(true);
      onChange(await dispatch(keepPhoto(uri)).finally(() => setKeeping(false)));
    }, 'photo.unreadable');

  const actions = [
    { icon: 'camera-outline', label: t('photo.take'), run: takeFrom(() => prompt(PhotoCamera)) },
    { icon: 'images-outline', label: t('photo.choose'), run: takeFrom(pickPhoto) },
    value && { icon: 'trash-outline', label: t('photo.remove'), destroys: true, run: () => onChange(null) },
  ];

  return (
    <Tappable
      aria-label={label}
      onPress={() => openMenu(label, actions)}
      style={[layout.centred, !value && styles.empty, { width: size, height: size }]}
    >
      {captureHost}
      {isKeeping && <Waiting />}
      {!isKeeping && value && <StoredPhoto hash={value} label={label} size={size} />}
      {!isKeeping && !value && (
        <>
          <Icon name="camera-outline" size={24} />
          <Text variant="hint" colour="slate">
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  empty: {
    backgroundColor: palette.page,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.inputBorder,
    borderRadius: radius.card,
  },
});
