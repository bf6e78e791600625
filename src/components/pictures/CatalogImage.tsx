import {buildRoutePath, routeTable} from '@cartpenny/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDevice} from '../../context/RuntimeContext';
import {usePalette} from '../../context/theme';

export function getCatalogImageUrl(apiUrl: string, key: string): string {
  return apiUrl + buildRoutePath(routeTable.offers.getOfferImage, {key});
}

/** An uploaded image that covers its parent once loaded. Until then, and offline, the parent's content shows. */
export default function CatalogImage({
  imageKey,
}: {
  imageKey: string;
}): ReactElement {
  const {apiUrl} = useDevice().http;
  const {imageBackground} = usePalette();
  const [loadedKey, setLoadedKey] = useState<string>();
  // The browser's Image loads again whenever `onLoad` changes.
  const handleLoad = useCallback(() => setLoadedKey(imageKey), [imageKey]);
  return (
    <Image
      source={{uri: getCatalogImageUrl(apiUrl, imageKey)}}
      resizeMode="contain"
      onLoad={handleLoad}
      style={[
        StyleSheet.absoluteFill,
        loadedKey === imageKey && {backgroundColor: imageBackground},
      ]}
    />
  );
}
