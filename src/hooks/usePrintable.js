import { printableHtml } from '../documents/printable.js';
import { TYPEFACES } from '../styles/typefaces.js';
import { useServices } from './useServices.js';

/** `await loadPhoto(hash, longSide)` gives a small copy as a data address, or null if the photo is not on this phone. */
export function useLoadPhoto() {
  const { images, photoFiles } = useServices();
  return async (hash, longSide) => {
    const uri = await photoFiles.uriOf(hash);
    return uri && images.toDataUri(uri, longSide);
  };
}

/** `await toHtml(laidOut, report)` is `printableHtml` with this phone's fonts and photos. */
export function usePrintable() {
  const { localFiles } = useServices();
  const loadPhoto = useLoadPhoto();
  const loadFont = (script, weight) => localFiles.assetAsBase64(TYPEFACES[script].files[weight]);
  return (laidOut, report) => printableHtml(laidOut, { loadFont, loadPhoto, report });
}
