import {useState, type ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePhotoUri, type PhotoSource} from '../../queries/photos';
import AppIcon from '../AppIcon';

interface PhotoImageProps {
  source: PhotoSource;
  resizeMode?: ImageResizeMode;
  style: StyleProp<ViewStyle>;
}

/** A photo, or an icon while it loads or if it cannot be shown. The enclosing control carries its label. */
export default function PhotoImage({
  source,
  resizeMode = 'cover',
  style,
}: PhotoImageProps): ReactElement {
  const uri = usePhotoUri(source);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const isLoading = uri === undefined;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && uri !== undecodableUri ? (
        <Image
          source={{uri}}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
          onError={() => setUndecodableUri(uri)}
        />
      ) : (
        <AppIcon name={isLoading ? 'image' : 'broken-image'} size={32} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
