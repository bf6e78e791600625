import type {Product} from '@cartpenny/domain';
import {Card, Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import ScanThumbnail from '../ScanThumbnail';
import NutriScoreScale from './NutriScoreScale';

const MAX_HEADLINE_LENGTH = 40;

export default function ProductOverview({
  product,
}: {
  product: Product;
}): ReactElement {
  const {brand, packageSize, barcode, nutriScore} = product;
  const name = product.name ?? 'Unnamed product';
  const subtitle = [brand, packageSize].filter(Boolean).join(' · ');
  return (
    <Card>
      <Row gap={15} style={styles.header}>
        <ScanThumbnail icon="shopping-basket" product={product} size={104} />
        <View style={styles.text}>
          <AppText
            variant={name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
            role="heading"
            selectable>
            {name}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="large" color="secondaryText">
              {subtitle}
            </AppText>
          )}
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

const styles = StyleSheet.create({
  header: {alignItems: 'flex-start'},
  text: {flex: 1, alignSelf: 'center', gap: 4},
});
