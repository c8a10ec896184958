import { allows } from '@rateleaf/core/invoiceLifeCycle.js';
import { useDispatch } from 'react-redux';
import { DeliveryButtons } from '../../components/DeliveryButtons.js';
import { IconButton } from '../../components/IconButton.js';
import { Question } from '../../components/Question.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/ToastHost.js';
import { Waiting } from '../../components/Waiting.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useInvoiceDelivery } from '../../hooks/useInvoiceDelivery.js';
import { useLookUp } from '../../hooks/useLookUp.js';
import { useMenu } from '../../hooks/useMenu.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { blankDraft, cancelAndCopy, cancelInvoice, lookUpInvoice, repeatInvoice } from '../../store/invoiceThunks.js';
import { InvoicePaper } from './InvoicePaper.js';

export function IssuedInvoiceScreen({ navigation, route }) {
  const { invoiceId, justIssued } = route.params;
  const { t } = useWording();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const openMenu = useMenu();
  const prompt = usePrompt();
  const ways = useInvoiceDelivery();
  const { invoice, sharesNumber } = useLookUp(lookUpInvoice, [invoiceId], 'Invoice') ?? { invoice: justIssued };

  if (!invoice) {
    return (
      <Screen title={t('invoice.title')}>
        <Waiting />
      </Screen>
    );
  }

  const edit = (draft) => navigation.replace('InvoiceEditor', { draft });

  async function repeat() {
    const { draft, repricedCount } = await dispatch(repeatInvoice(invoice));
    if (repricedCount > 0) showToast(t('invoice.repriced', { count: repricedCount }));
    edit(draft);
  }

  async function cancelWith(thunk, confirmLabel) {
    const question = {
      icon: 'close-circle-outline',
      tone: 'red',
      title: t('invoice.cancelTitle', { number: invoice.number }),
      message: t('invoice.cancelWarning'),
    };
    if (!(await prompt(Question, { ...question, confirmLabel, cancelLabel: t('invoice.keep') }))) return;
    const { draft } = await dispatch(thunk(invoiceId));
    if (draft) edit(draft);
  }

  const cancellation = (icon, label, thunk) =>
    allows(invoice, 'cancel') && { icon, label, destroys: true, run: () => attempt(() => cancelWith(thunk, label)) };
  const menu = [
    { ...ways.text, run: () => ways.text.send(invoice) },
    { icon: 'repeat', label: t('invoice.repeat'), run: () => attempt(repeat) },
    cancellation('copy-outline', t('invoice.cancelAndCopy'), cancelAndCopy),
    cancellation('close-circle-outline', t('invoice.cancel'), cancelInvoice),
  ];
  const actions = (
    <>
      <IconButton icon="add" label={t('invoices.create')} onPress={() => edit(dispatch(blankDraft()))} />
      <IconButton icon="ellipsis-vertical" label={t('common.more')} onPress={() => openMenu(invoice.number, menu)} />
    </>
  );
  const footer = (
    <DeliveryButtons
      saveLabel={ways.pdf.label}
      onSave={() => ways.pdf.send(invoice)}
      onPrint={() => ways.print.send(invoice)}
      onShare={() => ways.share.send(invoice)}
    />
  );

  return (
    <Screen title={invoice.number} actions={actions} footer={footer}>
      <InvoicePaper invoice={invoice} sharesNumber={sharesNumber} />
    </Screen>
  );
}
