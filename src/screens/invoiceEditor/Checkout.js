import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DayField } from '../../components/DayField.js';
import { Footer } from '../../components/Footer.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { TextField } from '../../components/TextField.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { CustomerCard } from './CustomerCard.js';
import { LinesCard } from './LinesCard.js';
import { TotalsCard } from './TotalsCard.js';

export function Checkout({ form, lines, onPick, onIssue }) {
  const { t, money } = useWording();
  const issueLabel = form.totals ? `${t('invoice.issue')} · ${money(form.totals.total)}` : t('invoice.issue');
  return (
    <>
      <FormScrollView contentContainerStyle={layout.cards}>
        <CustomerCard form={form} />
        <LinesCard form={form} lines={lines} onPick={onPick} />
        <TotalsCard form={form} />
        <Card>
          <DayField {...form.choice('date')} label={t('invoice.date')} />
          <TextField {...form.field('notes')} kind="paragraph" label={t('invoice.notes')} />
        </Card>
      </FormScrollView>
      <Footer>
        <Button kind="go" label={issueLabel} onPress={onIssue} />
      </Footer>
    </>
  );
}
