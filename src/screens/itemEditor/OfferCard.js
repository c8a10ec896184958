import { finalPrice, offerState } from '@rateleaf/core/pricing.js';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { OfferFields } from '../../components/OfferFields.js';
import { useToday, useWording } from '../../hooks/useWording.js';

export function OfferCard({ form }) {
  const { t, money } = useWording();
  const today = useToday();
  const item = form.values;
  const state = offerState(item, today);
  return (
    <Card title={t('offer.title')}>
      <OfferFields form={form} types={['none', 'percent', 'amount']} />
      {state === 'upcoming' && <Notice text={t('offer.upcoming')} />}
      {state === 'ended' && <Notice text={t('offer.ended')} />}
      {item.sellPrice !== null && (
        <AmountRow isTotal label={t('item.finalPrice')} amount={money(finalPrice(item, today))} />
      )}
    </Card>
  );
}
