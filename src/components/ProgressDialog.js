import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '../styles/tokens.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

const DRAW_EVERY_MS = 100;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 16));

/** See `useLongWork`. Closes with `{result}` or `{error}`, or with nothing when cancelled. */
export function ProgressDialog({ title, work, canCancel, onClose }) {
  const { t } = useTranslation();
  const [percent, setPercent] = useState(null);

  useEffect(() => {
    let isOpen = true;
    let drawnAt = 0;
    async function report(fraction) {
      if (!isOpen) throw new Error('Cancelled');
      if (fraction !== null && Date.now() - drawnAt < DRAW_EVERY_MS) return;
      setPercent(fraction && Math.round(fraction * 100));
      await letScreenDraw();
      drawnAt = Date.now();
    }
    report(null)
      .then(() => work(report))
      .then(
        (result) => onClose({ result }),
        (error) => onClose({ error }),
      );
    return () => {
      isOpen = false;
    };
  }, [work, onClose]);

  return (
    <Dialog icon="hourglass-outline" title={title}>
      {percent === null ? (
        <ActivityIndicator aria-label={title} color={palette.blue} />
      ) : (
        <View
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
      {canCancel && <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: 6, borderRadius: 4, backgroundColor: palette.border, overflow: 'hidden' },
  done: { height: 8, backgroundColor: palette.blue },
});
