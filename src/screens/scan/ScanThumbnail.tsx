import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from '../../components/AppIcon';

interface ScanThumbnailProps {
  icon: IconName;
  imageUrl?: string | null;
  size: number;
}

/** A product's picture, or `icon` while it is missing or loading. */
export default function ScanThumbnail({
  icon,
  imageUrl,
  size,
}: ScanThumbnailProps): ReactElement {
  const styles = useStyles();
  const [loadedUrl, setLoadedUrl] = useState('');
  const isLoaded = loadedUrl === imageUrl;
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
