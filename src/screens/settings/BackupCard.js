import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { Question } from '../../components/Question.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/ToastHost.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLongWork } from '../../hooks/useLongWork.js';
import { useLookUp } from '../../hooks/useLookUp.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { signOut } from '../../store/accountThunks.js';
import { selectBackup } from '../../store/backupSlice.js';
import { backUpNow, lookUpBacklog, restoreBackup } from '../../store/syncThunks.js';

const LOOKS = {
  idle: { tone: 'green', icon: 'cloud-done-outline' },
  waiting: { tone: 'blue', icon: 'cloud-upload-outline' },
  syncing: { tone: 'blue', icon: 'sync-outline' },
  offline: { tone: 'amber', icon: 'cloud-offline-outline' },
  error: { tone: 'red', icon: 'alert-circle-outline' },
};

export function BackupCard() {
  const { t, instant } = useWording();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const longWork = useLongWork();
  const prompt = usePrompt();
  const { email, status, lastBackupAt, receivedCount } = useSelector(selectBackup);
  const backlog = useLookUp(lookUpBacklog, useIsFocused() ? [] : null, 'any');
  const { pendingCount, refusedCount = 0, missingPhotoCount = 0, refusals = [] } = backlog ?? {};
  const shownStatus = status === 'idle' && pendingCount + refusedCount !== 0 ? 'waiting' : status;

  async function restore() {
    const question = {
      icon: 'cloud-download-outline',
      title: t('backup.restoreTitle'),
      message: t('backup.restoreExplanation'),
    };
    if (!(await prompt(Question, { ...question, confirmLabel: t('backup.restore') }))) return;
    const isRestored = await dispatch(restoreBackup());
    showToast(t(isRestored ? 'backup.restored' : 'backup.restoreStalled'), { isError: !isRestored });
  }

  async function confirmSignOut() {
    const count = pendingCount + refusedCount;
    const message = [count > 0 && t('backup.notBackedUp', { count }), t('backup.signOutExplanation')]
      .filter(Boolean)
      .join(' ');
    const question = {
      icon: 'log-out-outline',
      tone: count > 0 ? 'red' : 'blue',
      title: t('backup.signOutTitle'),
      message,
    };
    if (await prompt(Question, { ...question, confirmLabel: t('backup.signOut') })) {
      await longWork(t('backup.signingOut'), () => dispatch(signOut()));
    }
  }

  const facts = [
    backlog && t('backup.pending', { count: pendingCount }),
    lastBackupAt ? t('backup.last', { time: instant(lastBackupAt) }) : t('backup.never'),
    status === 'syncing' && receivedCount > 0 && t('backup.received', { count: receivedCount }),
    missingPhotoCount > 0 && t('backup.photosToCome', { count: missingPhotoCount }),
  ];
  const refusalLines = refusals.map(
    ({ type, record, refusal }) => `${t(`backup.kinds.${type}`)} ${record.name ?? record.number ?? ''}: ${refusal}`,
  );

  return (
    <Card title={t('backup.title')}>
      <Notice {...LOOKS[shownStatus]} text={t(`backup.statuses.${shownStatus}`)} />
      <View>
        {facts.filter(Boolean).map((fact) => (
          <Text key={fact} variant="secondary" colour="slate">
            {fact}
          </Text>
        ))}
      </View>
      {refusedCount > 0 && (
        <Notice {...LOOKS.error} text={[t('backup.refused', { count: refusedCount }), ...refusalLines].join('\n')} />
      )}
      <View>
        <MenuRow
          icon="cloud-upload-outline"
          label={t('backup.now')}
          onPress={() => attempt(() => dispatch(backUpNow()))}
        />
        <MenuRow icon="cloud-download-outline" label={t('backup.restore')} onPress={() => attempt(restore)} />
        <MenuRow
          icon="log-out-outline"
          label={t('backup.signOut')}
          detail={email}
          onPress={() => attempt(confirmSignOut)}
        />
      </View>
    </Card>
  );
}
