import { useMemo, useRef, useState } from 'react';
import { Image } from 'react-native';
import { DeliveryButtons } from '../../components/DeliveryButtons.js';
import { Footer } from '../../components/Footer.js';
import { Pill } from '../../components/Pill.js';
import { Text } from '../../components/Text.js';
import { exportedFile } from '../../documents/exportedFile.js';
import { priceListImages } from '../../documents/priceList/priceListImages.js';
import { useDelivery } from '../../hooks/useDelivery.js';
import { useOffscreenCapture } from '../../hooks/useOffscreenCapture.js';
import { useLoadPhoto } from '../../hooks/usePrintable.js';
import { layout } from '../../styles/layout.js';
import { ListImage } from './image/ListImage.js';
import { Pager, usePaging } from './Pager.js';
import { PreviewPane } from './PreviewPane.js';

const PHOTO_SIDE = 200;

/** The share sheet takes one file, so the images go one by one, and those sent are marked. */
export function ImagesPreview({ described, layoutName }) {
  const { title, shop, wording } = described;
  const { t } = wording;
  const delivery = useDelivery();
  const loadPhoto = useLoadPhoto();
  const { captureHost, captureElement } = useOffscreenCapture();
  const images = useMemo(() => priceListImages(described, layoutName), [described, layoutName]);
  const paging = usePaging(images.length);
  const [sent, setSent] = useState(new Set());
  const lastCapture = useRef(null);

  async function captureImage(index) {
    const sections = images[index];
    const pictured =
      layoutName === 'list' ? sections.flatMap(({ blocks }) => blocks.map(({ items }) => items[0].photoHash)) : [];
    const photos = new Map();
    for (const hash of new Set([shop.logoHash, ...pictured].filter(Boolean)))
      photos.set(hash, await loadPhoto(hash, PHOTO_SIDE));
    const photoCount = [shop.logoHash, ...pictured].filter((hash) => photos.get(hash)).length;
    const position = `${index + 1} / ${images.length}`;
    return captureElement((onDrawn) => (
      <ListImage {...{ described, layoutName, sections, photos, photoCount, position, onDrawn }} />
    ));
  }

  /** Reuses the preview's capture for Share and Save. Only one is cached, because a list can have hundreds of images. */
  async function getImage(index) {
    const sections = images[index];
    if (lastCapture.current?.sections === sections) return lastCapture.current.image;
    const image = await captureImage(index);
    lastCapture.current = { sections, image };
    return image;
  }

  const fileOf = (index) => async () =>
    exportedFile(title, 'png', (await getImage(index)).bytes, images.length > 1 && index + 1);

  function markSent() {
    setSent(new Set(sent).add(paging.index));
    paging.turnTo(paging.index + 1);
  }

  return (
    <>
      {captureHost}
      <PreviewPane page={images[paging.index]} make={() => getImage(paging.index)}>
        {({ uri }) => <Image source={{ uri }} aria-label={title} resizeMode="contain" style={layout.grow} />}
      </PreviewPane>
      <Footer>
        {images.length > 1 && (
          <Pager paging={paging}>
            {sent.has(paging.index) && <Pill tone="green" label={t('exporting.sent')} />}
            <Text variant="hint" colour="muted">
              {t('exporting.sentSoFar', { sent: sent.size, total: images.length })}
            </Text>
          </Pager>
        )}
        <DeliveryButtons
          saveLabel={images.length > 1 ? t('exporting.saveAll') : null}
          onSave={() => delivery.save(...images.map((_, index) => fileOf(index)))}
          onShare={() => delivery.share(fileOf(paging.index), markSent)}
        />
      </Footer>
    </>
  );
}
