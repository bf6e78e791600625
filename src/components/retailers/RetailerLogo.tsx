import {
  getInitials,
  getRetailerColor,
  getTextColorOn,
  type RetailerBrand,
} from '@cartpenny/domain';
import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import CatalogImage from '../pictures/CatalogImage';

/** A smaller logo has room for one initial. */
const MIN_TWO_LETTER_SIZE = 28;

/** A decorative circle with the retailer's logo, or its initials on its color. */
function RetailerLogo({
  retailer,
  size = 32,
}: {
  retailer: RetailerBrand;
  size?: number;
}): ReactElement {
  const backgroundColor = getRetailerColor(retailer);
  const isSmall = size < MIN_TWO_LETTER_SIZE;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, borderRadius: size / 2, backgroundColor},
      ]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.initials,
          {
            fontSize: size * (isSmall ? 0.6 : 0.42),
            color: getTextColorOn(backgroundColor),
          },
        ]}>
        {getInitials(retailer.name, isSmall ? 1 : 2)}
      </Text>
      {retailer.logoKey && <CatalogImage imageKey={retailer.logoKey} />}
    </View>
  );
}

export default memo(RetailerLogo);

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  initials: {fontWeight: 'bold'},
});
