import {buildRoutePath, routeTable} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDevice} from '../../context/RuntimeContext';
import {usePalette} from '../../context/theme';

/** An uploaded image that covers its parent once loaded. Until then, and offline, the parent's content shows. */
export default function CatalogImage({
  imageKey,
}: {
  imageKey: string;
}): ReactElement {
  const {apiUrl} = useDevice().http;
  const {imageBackground} = usePalette();
  const [loadedKey, setLoadedKey] = useState<string>();
  const path = buildRoutePath(routeTable.offers.getOfferImage, {key: imageKey});
  return (
    <Image
      source={{uri: apiUrl + path}}
      resizeMode="contain"
      onLoad={loadedKey === imageKey ? undefined : () => setLoadedKey(imageKey)}
      style={[
        StyleSheet.absoluteFill,
        loadedKey === imageKey && {backgroundColor: imageBackground},
      ]}
    />
  );
}
