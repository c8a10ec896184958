import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../hooks/useServices.js';
import { palette, radius } from '../styles/tokens.js';

/** A square that stays grey until the photo is on this phone, as during a restore. */
export function StoredPhoto({ hash, label, size, fit = 'cover' }) {
  const { photoFiles, reportFault } = useServices();
  const [found, setFound] = useState({});
  const uri = found.hash === hash ? found.uri : null;
  const arrivals = useSelector((state) => state.revisions.Photo);

  useEffect(() => {
    if (uri) return undefined;
    let isWanted = true;
    photoFiles.uriOf(hash).then((address) => isWanted && setFound({ hash, uri: address }), reportFault);
    return () => {
      isWanted = false;
    };
  }, [photoFiles, reportFault, hash, uri, arrivals]);

  const style = { width: size, height: size, borderRadius: radius.input, backgroundColor: palette.fill };
  if (!uri) return <View style={style} />;
  // No disk cache, which would keep a copy after "Delete my data".
  return (
    <Image
      source={{ uri }}
      alt={label}
      accessibilityLabel={label}
      recyclingKey={hash}
      cachePolicy="memory"
      contentFit={fit}
      style={style}
    />
  );
}
