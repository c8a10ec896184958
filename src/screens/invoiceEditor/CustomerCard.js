import { customerKey } from '@rateleaf/core/search.js';
import { contactToForm } from '@rateleaf/core/shopForm.js';
import { joinLabels } from '@rateleaf/core/text.js';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { TextField } from '../../components/TextField.js';
import { useLookUp } from '../../hooks/useLookUp.js';
import { useWording } from '../../hooks/useWording.js';
import { lookUpCustomers } from '../../store/invoiceThunks.js';

export function CustomerCard({ form }) {
  const { t } = useWording();
  const { name, phone, address, taxNumber } = form.typed;
  const [showsDetails, setShowsDetails] = useState(Boolean(address || taxNumber));
  const matches = useLookUp(lookUpCustomers, [`${name} ${phone}`], 'Customer') ?? [];
  const [pickedKey, setPickedKey] = useState(customerKey(form.typed));
  const suggestions = name && pickedKey === customerKey(form.typed) ? [] : matches;

  function pick(customer) {
    for (const [field, text] of Object.entries(contactToForm(customer))) form.set(field, text);
    setPickedKey(customerKey(customer));
    setShowsDetails(Boolean(customer.address || customer.taxNumber));
  }

  return (
    <Card title={t('invoice.customer')}>
      <TextField {...form.field('name')} kind="name" label={t('invoice.customerName')} isRequired />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((customer) => (
            <Chip
              key={customer.id}
              icon="person-outline"
              label={joinLabels(customer.name, customer.phone)}
              value={customer}
              onPress={pick}
            />
          ))}
        </ScrollView>
      )}
      <TextField {...form.field('phone')} kind="phone" label={t('contact.phone')} />
      {showsDetails ? (
        <>
          <TextField {...form.field('address')} label={t('contact.address')} />
          <TextField
            {...form.field('taxNumber')}
            kind="code"
            label={t('contact.taxNumber')}
            hint={t('contact.taxNumberHint')}
          />
        </>
      ) : (
        <Button kind="link" icon="add" label={t('invoice.moreDetails')} onPress={() => setShowsDetails(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: 8 },
});
