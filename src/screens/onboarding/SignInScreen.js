import { collectFields, readEmail } from '@rateleaf/core/fields.js';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Statement } from '../../components/Statement.js';
import { TextField } from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useSlowCall } from '../../hooks/useSlowCall.js';
import { useWording } from '../../hooks/useWording.js';
import { requestCode } from '../../store/accountThunks.js';
import { selectBackup } from '../../store/backupSlice.js';

const readAddress = (form) => collectFields({ email: readEmail(form.email.toLowerCase(), { required: true }) });

export function SignInScreen({ navigation }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const { email: lastEmail, lapse } = useSelector(selectBackup);
  const form = useForm({ email: lastEmail ?? '' }, readAddress);
  const { call, isBusy, failure } = useSlowCall();

  const send = form.submit(({ email }) =>
    call(async () => {
      await dispatch(requestCode(email));
      navigation.navigate('CodeEntry', { email });
    }),
  );

  const footer = (
    <>
      <Button label={t('signIn.sendCode')} isBusy={isBusy} onPress={send} />
      {lapse && <Button kind="link" label={t('signIn.workOffline')} onPress={navigation.goBack} />}
    </>
  );
  return (
    <Screen scrolls title={t('signIn.title')} footer={footer}>
      {lapse && <Notice text={t(`signIn.lapses.${lapse}`)} />}
      <Statement icon="cloud-upload-outline" title={t('signIn.heading')} message={t('signIn.explanation')}>
        <TextField
          {...form.field('email')}
          kind="email"
          icon="mail-outline"
          label={t('contact.email')}
          autoFocus={!lapse}
          enterKeyHint="send"
          onSubmitEditing={send}
        />
        {failure && <Notice tone="red" icon="alert-circle-outline" text={failure} />}
      </Statement>
    </Screen>
  );
}
