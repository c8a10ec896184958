import { hideAsync as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { useExplain } from '../hooks/useAttempt.js';
import { useServices } from '../hooks/useServices.js';
import { useStableCallback } from '../hooks/useStableCallback.js';
import { switchLanguage } from '../locales/switchLanguage.js';
import { selectShop } from '../store/catalogueSlice.js';
import { launchStore } from '../store/launchStore.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Opens the shop's data behind the splash screen. If it cannot, it says so and changes nothing. */
export function Launcher({ children }) {
  const services = useServices();
  const { t, i18n } = useTranslation();
  const explain = useExplain();
  const [{ store, failure }, setOutcome] = useState({});

  const launch = useStableCallback(async () => {
    const fonts = switchLanguage(i18n, i18n.language);
    try {
      const launched = await launchStore(services);
      await switchLanguage(i18n, selectShop(launched.getState())?.language ?? i18n.language);
      setOutcome({ store: launched });
    } catch (error) {
      await fonts;
      setOutcome({ failure: explain(error, 'faults.database') });
    }
    await hideSplash();
  });

  useEffect(() => {
    launch();
  }, [launch]);

  if (store) return <Provider store={store}>{children}</Provider>;
  if (!failure) return null;
  return (
    <EmptyState icon="alert-circle-outline" tone="red" title={t('faults.databaseTitle')} message={failure}>
      <Button label={t('common.retry')} onPress={launch} />
    </EmptyState>
  );
}
