import type {Product, Retailer} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from '../../components/AppIcon';
import RetailerLogo from '../../components/retailers/RetailerLogo';
import {useDevice} from '../../context/RuntimeContext';
import {getImageUrl} from './product/getImageUrl';

interface ScanThumbnailProps {
  icon: IconName;
  product?: Product | null;
  retailer?: Retailer;
  size: number;
}

/** A retailer's logo or a product's picture, or `icon` while it is missing or loading. */
export default function ScanThumbnail({
  icon,
  product,
  retailer,
  size,
}: ScanThumbnailProps): ReactElement {
  const styles = useStyles();
  const {apiUrl} = useDevice().http;
  const imageUrl = product && getImageUrl(product, apiUrl);
  const [loadedUrl, setLoadedUrl] = useState('');
  const isLoaded = loadedUrl === imageUrl;
  if (retailer) {
    return <RetailerLogo retailer={retailer} size={size} />;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        isLoaded && styles.loadedFrame,
        {width: size, height: size},
      ]}>
      {!isLoaded && <AppIcon name={icon} size={size / 2} color="link" />}
      {imageUrl && (
        <Image
          source={{uri: imageUrl, cache: 'force-cache'}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
  loadedFrame: {backgroundColor: colors.imageBackground},
}));
