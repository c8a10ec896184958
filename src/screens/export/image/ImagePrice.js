import { layout } from '../../../styles/layout.js';
import { ImageText } from './ImageText.js';

/** The earlier price and the offer, then the price unless `withoutPrice`, for a parent that lays them in a row. */
export function ImagePrice({ entry: { price, perUnit, earlier, offer }, withoutPrice = false }) {
  return (
    <>
      <ImageText size={20} isBold colour="amber">
        {offer}
      </ImageText>
      <ImageText size={20} colour="muted" style={layout.struck}>
        {earlier}
      </ImageText>
      {!withoutPrice && (
        <ImageText isBold>
          {price}
          <ImageText size={20} colour="slate">
            {perUnit}
          </ImageText>
        </ImageText>
      )}
    </>
  );
}
