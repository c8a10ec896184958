import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { useWording } from '../../hooks/useWording.js';

export function SignInBanner({ onSignIn }) {
  const { t } = useWording();
  return (
    <Card title={t('backup.title')}>
      <Notice icon="cloud-offline-outline" text={t('backup.none')} />
      <Button label={t('backup.signIn')} onPress={onSignIn} />
    </Card>
  );
}
