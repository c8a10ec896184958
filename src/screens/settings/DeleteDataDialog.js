import { foldText } from '@rateleaf/core/text.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { TextField } from '../../components/TextField.js';
import { showToast } from '../../components/ToastHost.js';
import { useSlowCall } from '../../hooks/useSlowCall.js';
import { useWording } from '../../hooks/useWording.js';
import { deleteMyData } from '../../store/accountThunks.js';
import { selectBackup } from '../../store/backupSlice.js';

export function DeleteDataDialog({ onClose }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const { isSignedIn, email, lapse } = useSelector(selectBackup);
  const { call, isBusy, failure } = useSlowCall();
  const [typed, setTyped] = useState('');
  const word = t('deletion.word');
  const hasDistantBackup = email && lapse !== 'account_deleted';
  const localWarning = hasDistantBackup ? 'deletion.signedOut' : 'deletion.withoutAccount';

  const remove = () =>
    call(async () => {
      await dispatch(deleteMyData());
      showToast(t('deletion.done'));
      onClose();
    });

  return (
    <Dialog
      icon="trash-outline"
      tone="red"
      title={t('deletion.title')}
      message={t(isSignedIn ? 'deletion.withAccount' : localWarning)}
      onClose={isBusy ? null : onClose}
    >
      <TextField
        kind="code"
        label={t('deletion.typeWord', { word })}
        value={typed}
        onChangeText={setTyped}
        error={failure}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <Button
        kind="danger"
        label={t('deletion.confirm')}
        disabled={foldText(typed) !== foldText(word)}
        isBusy={isBusy}
        onPress={remove}
      />
      <Button kind="quiet" label={t('common.cancel')} disabled={isBusy} onPress={onClose} />
    </Dialog>
  );
}
