import {describeDueProduct} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {formatItemTitle} from '../../../components/lists/listTexts';
import FoodPicture from '../../../components/pictures/FoodPicture';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Touchable from '../../../components/Touchable';
import type {BuyAgain} from './useBuyAgain';

const COLLAPSED_ROW_COUNT = 5;

interface BuyAgainCardProps extends BuyAgain {
  /** See `useDoubleTapGuard`. */
  acceptPress(pageY?: number): boolean;
}

export default function BuyAgainCard({
  products,
  addProducts,
  dismissProduct,
  acceptPress,
}: BuyAgainCardProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (products.length === 0) {
    return null;
  }
  const visibleProducts = isExpanded
    ? products
    : products.slice(0, COLLAPSED_ROW_COUNT);
  const createPressHandler =
    (runAction: () => void) =>
    (event?: GestureResponderEvent): void => {
      if (acceptPress(event?.nativeEvent.pageY)) {
        runAction();
      }
    };
  return (
    <RowGroup>
      <Row isWrapping style={styles.header}>
        <AppText variant="title" role="heading">
          Buy again
        </AppText>
        {products.length > 1 && (
          <Touchable
            style={styles.addAll}
            onPress={createPressHandler(() => addProducts(products))}>
            <AppText variant="title" color="link">
              Add all {products.length}
            </AppText>
          </Touchable>
        )}
      </Row>
      {visibleProducts.map(product => (
        <Row key={product.text} gap={0} style={styles.row}>
          <FoodPicture text={product.text} size={36} />
          <View accessible style={[layoutStyles.fill, styles.texts]}>
            <AppText variant="large">{formatItemTitle(product)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {describeDueProduct(product)}
            </AppText>
          </View>
          <IconButton
            icon="close"
            label={`Stop suggesting ${product.text}`}
            onPress={createPressHandler(() => dismissProduct(product))}
          />
          <IconButton
            icon="add-circle"
            color="link"
            label={`Buy ${product.text} again`}
            onPress={createPressHandler(() => addProducts([product]))}
          />
        </Row>
      ))}
      {visibleProducts.length < products.length && (
        <AppButton
          type="clear"
          title={`Show more (${products.length - visibleProducts.length})`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    minHeight: 48,
    paddingLeft: 15,
    rowGap: 0,
  },
  addAll: {justifyContent: 'center', paddingHorizontal: 15},
  row: {paddingLeft: 12, paddingVertical: 6},
  texts: {paddingLeft: 12},
});
