import { CURRENCY_CODES, currencySymbol } from '@rateleaf/core/currencies.js';
import { searchWords } from '@rateleaf/core/search.js';
import { foldText } from '@rateleaf/core/text.js';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWording } from '../hooks/useWording.js';
import { space } from '../styles/tokens.js';
import { MenuRow } from './MenuRow.js';
import { NoMatch } from './NoMatch.js';
import { SearchBox } from './SearchBox.js';
import { Sheet } from './Sheet.js';

/** A prompt that closes with a currency's code. */
export function CurrencySheet({ selected, onClose }) {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const words = searchWords(query);
  const marksOf = (code) => [...new Set([code, currencySymbol(code)])].join(' · ');
  const codes = CURRENCY_CODES.filter((code) => {
    const text = foldText(`${marksOf(code)} ${t(`currencies.${code}`)} ${t(`currencies.${code}`, { lng: 'en' })}`);
    return words.every((word) => text.includes(word));
  });

  return (
    <Sheet holdsList title={t('shop.currency')} onClose={onClose}>
      <View style={styles.padded}>
        <SearchBox label={t('shop.searchCurrency')} value={query} onChange={setQuery} />
      </View>
      {codes.length === 0 ? (
        <NoMatch onClear={() => setQuery('')} />
      ) : (
        <FlatList
          data={codes}
          keyExtractor={String}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.padded}
          renderItem={({ item: code }) => (
            <MenuRow
              label={t(`currencies.${code}`)}
              detail={marksOf(code)}
              isChosen={code === selected}
              onPress={() => onClose(code)}
            />
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.gutter, paddingBottom: 8 },
});
