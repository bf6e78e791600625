import {formatDate, type Product} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {useOpenUrl} from '../useOpenUrl';

/** The attribution that the data's licences require. */
export default function ProductCredit({
  product,
}: {
  product: Product;
}): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      style={styles.credit}
      onPress={() =>
        openUrl(`https://world.openfoodfacts.org/product/${product.barcode}`)
      }>
      <AppText color="link" isCentered>
        Data from Open Food Facts
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        Retrieved {formatDate(product.fetchedAt)}. Data under the Open Database
        License, photos under CC BY-SA 3.0.
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({credit: {padding: 8, gap: 2}});
