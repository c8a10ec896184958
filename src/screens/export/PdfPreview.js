import { useMemo } from 'react';
import { DeliveryButtons } from '../../components/DeliveryButtons.js';
import { Footer } from '../../components/Footer.js';
import { priceListPages } from '../../documents/priceList/priceListPages.js';
import { useDelivery } from '../../hooks/useDelivery.js';
import { usePrintable } from '../../hooks/usePrintable.js';
import { useServices } from '../../hooks/useServices.js';
import { Pager, usePaging } from './Pager.js';
import { PreviewPane } from './PreviewPane.js';

export function PdfPreview({ described, layoutName }) {
  const { PageView } = useServices();
  const delivery = useDelivery();
  const toHtml = usePrintable();
  const laidOut = useMemo(() => priceListPages(described, layoutName), [described, layoutName]);
  const paging = usePaging(laidOut.pages.length);
  const page = laidOut.pages[paging.index];

  const makeHtml = (report) => toHtml(laidOut, report);
  const makeFile = delivery.pdfOf(described.title, makeHtml);
  return (
    <>
      <PreviewPane page={page} make={() => toHtml({ ...laidOut, pages: [page] })}>
        {(html) => <PageView html={html} label={described.title} />}
      </PreviewPane>
      <Footer>
        {paging.count > 1 && <Pager paging={paging} />}
        <DeliveryButtons
          onSave={() => delivery.save(makeFile)}
          onPrint={() => delivery.print(makeHtml)}
          onShare={() => delivery.share(makeFile)}
        />
      </Footer>
    </>
  );
}
