import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useWording } from '../../hooks/useWording.js';
import { signOut } from '../../store/accountThunks.js';
import { selectBackup } from '../../store/backupSlice.js';
import { nudgeBackup } from '../../store/syncThunks.js';

export function RestoringScreen() {
  const { t } = useWording();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { status, receivedCount } = useSelector(selectBackup);
  const isStalled = status === 'offline' || status === 'error';
  return (
    <Screen>
      {isStalled ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title={t('backup.restoreStalledTitle')}
          message={t('backup.restoreStalled')}
        >
          <Button label={t('common.retry')} onPress={() => dispatch(nudgeBackup())} />
          <Button kind="quiet" label={t('backup.signOut')} onPress={() => attempt(() => dispatch(signOut()))} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('backup.restoring')}
          message={t('backup.received', { count: receivedCount })}
        />
      )}
    </Screen>
  );
}
