import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Question } from '../../components/Question.js';
import { Screen } from '../../components/Screen.js';
import { Statement } from '../../components/Statement.js';
import { Text } from '../../components/Text.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useSlowCall } from '../../hooks/useSlowCall.js';
import { useServices } from '../../hooks/useServices.js';
import { useWording } from '../../hooks/useWording.js';
import { adoptSession, requestCode, revokeSession, verifyCode } from '../../store/accountThunks.js';
import { selectBackup } from '../../store/backupSlice.js';
import { selectShop } from '../../store/catalogueSlice.js';
import { erasePhone } from '../../store/eraseThunks.js';
import { lookUpBacklog } from '../../store/syncThunks.js';
import { layout } from '../../styles/layout.js';
import { CODE_LENGTH, CodeBoxes } from './CodeBoxes.js';

const RESEND_SECONDS = 30;

// Counted from the clock, since timers stand still while the owner is in the mail app.
function useResendCountdown() {
  const { now } = useServices();
  const [sentAt, setSentAt] = useState(now);
  const [checkedAt, setCheckedAt] = useState(sentAt);
  const secondsLeft = RESEND_SECONDS - Math.max(Math.round((checkedAt - sentAt) / 1000), 0);
  useEffect(() => {
    const timer = setInterval(() => setCheckedAt(now()), 1000);
    return () => clearInterval(timer);
  }, [now]);
  return { secondsLeft, restart: () => setSentAt(now()) };
}

export function CodeEntryScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useWording();
  const dispatch = useDispatch();
  const prompt = usePrompt();
  const otherEmail = useSelector((state) => selectBackup(state).email);
  const hasShop = useSelector((state) => Boolean(selectShop(state)));
  const [code, setCode] = useState('');
  const { secondsLeft, restart } = useResendCountdown();
  const { call, isBusy, failure } = useSlowCall();

  async function askAboutOtherAccount() {
    const { pendingCount, refusedCount } = await dispatch(lookUpBacklog());
    const count = pendingCount + refusedCount;
    return prompt(Question, {
      icon: 'people-outline',
      tone: 'amber',
      title: t('signIn.otherAccountTitle'),
      message:
        `${t('signIn.otherAccount', { email: otherEmail })} ${count ? t('backup.notBackedUp', { count }) : ''}`.trim(),
      answers: [
        { value: 'copy', label: t('signIn.copyIn') },
        { value: 'erase', label: t('signIn.eraseOther'), kind: 'danger' },
      ],
    });
  }

  const verify = (fullCode) =>
    call(async () => {
      const { session, holdsOtherAccount } = await dispatch(verifyCode(email, fullCode)).finally(() => setCode(''));
      const choice = holdsOtherAccount ? await askAboutOtherAccount() : 'copy';
      if (choice === 'erase') await dispatch(erasePhone());
      await dispatch(choice ? adoptSession(session) : revokeSession(session));
      // On a phone without a shop, the navigator moves on by itself.
      if (!choice || (hasShop && choice === 'copy')) navigation.pop(2);
    });

  const resend = () =>
    call(async () => {
      await dispatch(requestCode(email));
      restart();
    });

  function changeCode(next) {
    setCode(next);
    if (next.length === CODE_LENGTH) verify(next);
  }

  return (
    <Screen
      scrolls
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.verify')}
          isBusy={isBusy}
          disabled={code.length < CODE_LENGTH}
          onPress={() => verify(code)}
        />
      }
    >
      <Statement icon="mail-open-outline" title={t('signIn.checkMail')} message={t('signIn.codeSent', { email })}>
        <CodeBoxes label={t('signIn.code')} value={code} onChange={changeCode} />
        {failure && <Notice tone="red" icon="alert-circle-outline" text={failure} />}
        {secondsLeft > 0 ? (
          <Text variant="secondary" colour="muted" figures style={layout.centredText}>
            {t('signIn.resendIn', { seconds: secondsLeft })}
          </Text>
        ) : (
          <Button kind="link" label={t('signIn.resend')} onPress={resend} />
        )}
      </Statement>
    </Screen>
  );
}
