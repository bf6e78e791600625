import type {Product, Retailer} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from '../../components/AppIcon';
import FoodPicture from '../../components/pictures/FoodPicture';
import RetailerLogo from '../../components/retailers/RetailerLogo';
import {useDevice} from '../../context/RuntimeContext';
import {getImageUrl} from './product/getImageUrl';

interface ScanThumbnailProps {
  icon: IconName;
  product?: Product | null;
  retailer?: Retailer;
  size: number;
}

/** A retailer's logo or a product's picture, which falls back to a food picture for its name, and then to `icon`. */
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
  const placeholder = product?.name ? (
    <FoodPicture text={product.name} size={size} />
  ) : (
    <AppIcon name={icon} size={size / 2} color="link" />
  );
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        !product?.name && styles.iconFrame,
        isLoaded && styles.loadedFrame,
        {width: size, height: size},
      ]}>
      {!isLoaded && placeholder}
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
  },
  iconFrame: {backgroundColor: colors.selected},
  loadedFrame: {backgroundColor: colors.imageBackground},
}));
