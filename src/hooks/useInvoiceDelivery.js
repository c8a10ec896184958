import { describeInvoice } from '../documents/invoice/describeInvoice.js';
import { invoicePages } from '../documents/invoice/invoicePages.js';
import { invoiceText } from '../documents/invoice/invoiceText.js';
import { useDelivery } from './useDelivery.js';
import { usePrintable } from './usePrintable.js';
import { useWording } from './useWording.js';

/** The ways to send a frozen invoice, each `{icon, label, send(invoice)}`. */
export function useInvoiceDelivery() {
  const wording = useWording();
  const delivery = useDelivery();
  const toHtml = usePrintable();
  const { t } = wording;

  const htmlOf = (described) => async (report) => toHtml(await invoicePages(described), report);
  const pdfOf = (described) => delivery.pdfOf(described.title, htmlOf(described));
  const way = (icon, label, send) => ({ icon, label, send: (invoice) => send(describeInvoice(invoice, wording)) });
  return {
    pdf: way('download-outline', t('delivery.pdf'), (described) => delivery.save(pdfOf(described))),
    print: way('print-outline', t('delivery.print'), (described) => delivery.print(htmlOf(described))),
    share: way('share-social-outline', t('delivery.share'), (described) => delivery.share(pdfOf(described))),
    text: way('chatbubble-outline', t('delivery.shareText'), (described) => delivery.shareText(invoiceText(described))),
  };
}
