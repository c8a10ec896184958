import { View } from 'react-native';
import { useWording } from '../hooks/useWording.js';
import { layout } from '../styles/layout.js';
import { Card } from './Card.js';
import { PhotoField } from './PhotoField.js';
import { Text } from './Text.js';
import { TextField } from './TextField.js';

export function ShopFields({ form }) {
  const { t } = useWording();
  return (
    <Card>
      <View style={layout.row}>
        <PhotoField {...form.choice('logoHash')} label={t('shop.logo')} size={80} />
        <Text variant="secondary" colour="muted" style={layout.grow}>
          {t('shop.printedHint')}
        </Text>
      </View>
      <TextField {...form.field('name')} kind="name" icon="storefront-outline" label={t('shop.name')} isRequired />
      <TextField {...form.field('phone')} kind="phone" icon="call-outline" label={t('contact.phone')} />
      <TextField {...form.field('address')} icon="location-outline" label={t('contact.address')} />
      <TextField
        {...form.field('taxNumber')}
        kind="code"
        icon="document-text-outline"
        label={t('contact.taxNumber')}
        hint={t('contact.taxNumberHint')}
      />
      <TextField {...form.field('email')} kind="email" icon="mail-outline" label={t('contact.email')} />
    </Card>
  );
}
