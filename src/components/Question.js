import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

const CONFIRM_KINDS = { red: 'danger', green: 'go' };

/** A prompt that closes with true for `confirmLabel`, or with the `value` of one of `answers`. */
export function Question({ confirmLabel, cancelLabel, answers, onClose, ...statement }) {
  const { t } = useTranslation();
  const offered = answers ?? [{ value: true, label: confirmLabel, kind: CONFIRM_KINDS[statement.tone] }];
  return (
    <Dialog {...statement} onClose={onClose}>
      {offered.map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => onClose(value)} />
      ))}
      <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
