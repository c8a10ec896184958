import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { describePriceList } from '../../documents/priceList/describePriceList.js';
import { listName } from '../../hooks/useChooseList.js';
import { useToday, useWording } from '../../hooks/useWording.js';
import { selectList, selectShop } from '../../store/catalogueSlice.js';
import { ImagesPreview } from './ImagesPreview.js';
import { PdfPreview } from './PdfPreview.js';
import { SpreadsheetPreview } from './SpreadsheetPreview.js';
import { useListSections } from './useListSections.js';

const PREVIEWS = { pdf: PdfPreview, xlsx: SpreadsheetPreview, png: ImagesPreview };

export function ExportPreviewScreen({ route }) {
  const { listId, format, layoutName, showsCost, showsStock, omittedIds } = route.params;
  const wording = useWording();
  const today = useToday();
  const shop = useSelector(selectShop);
  const title = useSelector((state) => listName(selectList(state, listId) ?? {}, wording.t));
  const { sections: allSections } = useListSections(listId);

  const described = useMemo(() => {
    const sections = allSections.filter(({ id }) => !omittedIds.includes(id));
    return describePriceList({ shop, title, sections, showsCost, showsStock, today, wording });
  }, [shop, title, allSections, omittedIds, showsCost, showsStock, today, wording]);

  const Preview = PREVIEWS[format];
  return (
    <Screen title={wording.t('exporting.preview')} subtitle={title}>
      <Preview described={described} layoutName={layoutName} />
    </Screen>
  );
}
