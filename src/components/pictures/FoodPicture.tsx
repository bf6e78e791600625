import {
  findFoodPicture,
  TINTS_BY_AISLE,
  type PictureSubject,
} from '@cartpenny/domain';
import {memo, type ReactElement} from 'react';
import {Image, StyleSheet, View, type ImageSourcePropType} from 'react-native';
import {PICTURE_SOURCES} from '../../assets/food';
import CatalogImage from './CatalogImage';

/** The picture's share of its tile. */
const TILE_SCALE = 0.75;
/** A larger picture would look blurred. */
const MAX_IMAGE_SIZE = 72;

interface FoodPictureProps extends PictureSubject {
  size?: number;
  /** Omits the tinted tile. */
  isPlain?: boolean;
  /** A catalog image, which covers the picture. */
  imageKey?: string | null;
}

/** A decorative picture of a product or an aisle. It is a bitmap, because an SVG costs a native view per path. */
function FoodPicture({
  size = 40,
  isPlain,
  imageKey,
  ...subject
}: FoodPictureProps): ReactElement {
  const {name, aisleId} = findFoodPicture(subject);
  const imageSize = isPlain
    ? size
    : Math.min(Math.round(size * TILE_SCALE), MAX_IMAGE_SIZE);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {width: size, height: size},
        !isPlain && {backgroundColor: TINTS_BY_AISLE[aisleId]},
        !isPlain && styles.rounded,
      ]}>
      <Image
        source={PICTURE_SOURCES.get(name) as ImageSourcePropType}
        style={{width: imageSize, height: imageSize}}
      />
      {imageKey && <CatalogImage imageKey={imageKey} />}
    </View>
  );
}

export default memo(FoodPicture);

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  rounded: {borderRadius: 8, overflow: 'hidden'},
});
