import { invoiceToForm, readInvoiceForm } from '@rateleaf/core/invoiceForm.js';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useBackStep } from '../../hooks/useBackStep.js';
import { useForm } from '../../hooks/useForm.js';
import { useServices } from '../../hooks/useServices.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, TABLET_WIDTH } from '../../styles/tokens.js';
import { Checkout } from './Checkout.js';
import { ItemPicker } from './ItemPicker.js';
import { ListSwitch } from './ListSwitch.js';
import { TotalBar } from './TotalBar.js';
import { useBillingList } from './useBillingList.js';
import { useDraftActions } from './useDraftActions.js';
import { useInvoiceLines } from './useInvoiceLines.js';

/** A phone shows the picker and the invoice in turn. A tablet shows them side by side. */
export function InvoiceEditorScreen({ route }) {
  const { draft } = route.params;
  const { t } = useWording();
  const { typing } = useServices();
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  const [opened] = useState(() => invoiceToForm(draft, typing));
  const form = useForm(opened, readInvoiceForm);
  const lines = useInvoiceLines(form);
  const { issue, showMenu } = useDraftActions(draft, form);
  const list = useBillingList();

  const [startsPicking] = useState(draft.lines.length === 0 && Boolean(list));
  const [isPicking, setPicking] = useState(startsPicking);
  const backToStart = useCallback(() => setPicking(startsPicking), [startsPicking]);
  useBackStep(!isTablet && isPicking !== startsPicking && backToStart);
  const review = () => setPicking(false);
  const showsPicker = isTablet || isPicking;

  const actions = (
    <>
      {showsPicker && list && <ListSwitch list={list} />}
      <IconButton icon="ellipsis-vertical" label={t('common.more')} onPress={() => showMenu(review)} />
    </>
  );
  return (
    <Screen isWide title={t(draft.updatedAt ? 'invoice.draft' : 'invoice.create')} actions={actions}>
      <View style={styles.panes}>
        {showsPicker && (
          <View style={layout.grow}>
            <ItemPicker key={list?.id} listId={list?.id} chosen={form.typed.lines} lines={lines} />
            {!isTablet && <TotalBar count={form.typed.lines.length} totals={form.totals} onPress={review} />}
          </View>
        )}
        {(isTablet || !isPicking) && (
          <View style={isTablet ? styles.sidePane : layout.grow}>
            <Checkout
              form={form}
              lines={lines}
              onPick={!isTablet && list ? () => setPicking(true) : null}
              onIssue={issue}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: 360, borderLeftWidth: 1, borderColor: palette.border },
});
