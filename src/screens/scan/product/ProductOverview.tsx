import type {Product} from '@cartpenny/domain';
import {Card, Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import ScanThumbnail from '../ScanThumbnail';
import NutriScoreScale from './NutriScoreScale';

export default function ProductOverview({
  product,
}: {
  product: Product;
}): ReactElement {
  const {name, brand, packageSize, barcode, nutriScore} = product;
  return (
    <Card>
      <AppText variant="heading" role="heading" selectable>
        {name ?? 'Unnamed product'}
      </AppText>
      <Row gap={12}>
        <ScanThumbnail icon="shopping-basket" product={product} size={96} />
        <View style={styles.text}>
          {Boolean(brand) && <AppText variant="large">{brand}</AppText>}
          {Boolean(packageSize) && <AppText>{packageSize}</AppText>}
          <AppText variant="caption" color="secondaryText" selectable>
            {barcode}
          </AppText>
        </View>
      </Row>
      <Divider />
      <NutriScoreScale grade={nutriScore} />
    </Card>
  );
}

const styles = StyleSheet.create({text: {flex: 1, gap: 4}});
