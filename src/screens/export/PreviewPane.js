import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Waiting } from '../../components/Waiting.js';
import { useServices } from '../../hooks/useServices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useWording } from '../../hooks/useWording.js';
import { palette } from '../../styles/tokens.js';

/** Shows `children(await make())`, made again for each new `page`. */
export function PreviewPane({ page, make, children }) {
  const { t } = useWording();
  const { reportFault } = useServices();
  const [made, setMade] = useState({});
  const [tries, setTries] = useState(0);
  const makePage = useStableCallback(make);

  useEffect(() => {
    let isWanted = true;
    function fail(error) {
      reportFault(error);
      setMade({ page });
    }
    makePage().then(
      (result) => isWanted && setMade({ page, result }),
      (error) => isWanted && fail(error),
    );
    return () => {
      isWanted = false;
    };
  }, [makePage, reportFault, page, tries]);

  function renderPage() {
    if (made.page !== page) return <Waiting />;
    if (made.result) return children(made.result);
    return (
      <EmptyState icon="alert-circle-outline" tone="amber" title={t('delivery.failedTitle')}>
        <Button label={t('common.retry')} onPress={() => setTries(tries + 1)} />
      </EmptyState>
    );
  }
  return <View style={styles.pane}>{renderPage()}</View>;
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: palette.fill },
});
