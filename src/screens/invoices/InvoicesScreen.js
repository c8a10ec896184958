import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ChipChoice } from '../../components/ChipChoice.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LongList } from '../../components/LongList.js';
import { NoMatch } from '../../components/NoMatch.js';
import { Screen } from '../../components/Screen.js';
import { SearchBox } from '../../components/SearchBox.js';
import { Waiting } from '../../components/Waiting.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLookUp } from '../../hooks/useLookUp.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useWording } from '../../hooks/useWording.js';
import { blankDraft, lookUpInvoice, lookUpInvoices } from '../../store/invoiceThunks.js';
import { palette, space } from '../../styles/tokens.js';
import { InvoiceCard } from './InvoiceCard.js';

const FIRST_PAGE = 40;

export function InvoicesScreen({ navigation }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const [{ query = '', status = null, limit = FIRST_PAGE }, setView] = useState({});
  // Only while in view, or each save of an open draft would read the list again.
  const { invoices, count } =
    useLookUp(lookUpInvoices, useIsFocused() ? [query, status, limit] : null, 'Invoice') ?? {};

  const create = () => navigation.navigate('InvoiceEditor', { draft: dispatch(blankDraft()) });
  const open = useStableCallback(({ id, status: current }) =>
    attempt(async () => {
      if (current !== 'draft') return navigation.navigate('IssuedInvoice', { invoiceId: id });
      const { invoice } = await dispatch(lookUpInvoice(id));
      return invoice && navigation.navigate('InvoiceEditor', { draft: invoice });
    }),
  );

  const createButton = <Button icon="add" label={t('invoices.create')} onPress={create} />;
  if (count === 0) {
    return (
      <Screen isTab title={t('tabs.invoices')}>
        <EmptyState icon="receipt-outline" title={t('invoices.emptyTitle')} message={t('invoices.empty')}>
          {createButton}
        </EmptyState>
      </Screen>
    );
  }

  const statuses = [null, 'draft', 'issued', 'cancelled'].map((value) => ({
    value,
    label: t(value ? `invoice.statuses.${value}` : 'common.all'),
  }));
  return (
    <Screen
      isTab
      title={t('tabs.invoices')}
      subtitle={invoices && t('invoices.count', { count })}
      footer={createButton}
    >
      <View style={styles.filters}>
        <SearchBox label={t('invoices.search')} value={query} onChange={(typed) => setView({ query: typed, status })} />
        <ChipChoice
          label={t('invoices.status')}
          showsLabel={false}
          options={statuses}
          value={status}
          onChange={(chosen) => setView({ query, status: chosen })}
        />
      </View>
      {!invoices && <Waiting />}
      {invoices?.length === 0 && <NoMatch onClear={() => setView({})} />}
      {invoices?.length > 0 && (
        <LongList
          rows={invoices}
          viewKey={`${status} ${query}`}
          contentContainerStyle={styles.cards}
          renderItem={({ item: invoice }) => <InvoiceCard invoice={invoice} onPress={open} />}
          onEndReached={() => invoices.length === limit && setView({ query, status, limit: limit * 2 })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: 2,
    paddingHorizontal: space.gutter,
    paddingTop: 8,
    paddingBottom: 2,
    backgroundColor: palette.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  cards: { paddingVertical: 10 },
});
