import {formatGtin, type Offer} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AllergenAlerts from '../../../components/allergens/AllergenAlerts';
import MenuRow from '../../../components/MenuRow';
import PagedRowGroup from '../../../components/offers/PagedRowGroup';
import RowGroup from '../../../components/RowGroup';
import {useProductLookup} from '../../../queries/products';

const TITLE = 'Qualifying products';

function ProductRow({
  gtin,
  fallbackName,
}: {
  gtin: string;
  fallbackName: string;
}): ReactElement {
  const navigation = useNavigation();
  const barcode = formatGtin(gtin);
  const {lookup} = useProductLookup(gtin);
  const product = lookup?.status === 'found' ? lookup.product : undefined;
  return (
    <>
      <MenuRow
        title={product?.name ?? fallbackName}
        subtitle={`Barcode ${barcode}`}
        onPress={
          product && (() => navigation.navigate('ProductDetail', {barcode}))
        }
      />
      <AllergenAlerts lookup={lookup} style={styles.alerts} />
    </>
  );
}

export default function QualifyingProducts({
  offer,
}: {
  offer: Offer;
}): ReactElement {
  return offer.productBarcodes.length === 0 ? (
    <RowGroup title={TITLE}>
      <>
        <MenuRow
          title={offer.title}
          subtitle={
            offer.brand ? `${offer.brand} brand only` : 'Any brand qualifies'
          }
        />
        <AllergenAlerts lookup={{status: 'no_data'}} style={styles.alerts} />
      </>
    </RowGroup>
  ) : (
    <PagedRowGroup
      title={TITLE}
      items={offer.productBarcodes}
      pageSize={5}
      renderItem={gtin => (
        <ProductRow key={gtin} gtin={gtin} fallbackName={offer.title} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  alerts: {paddingHorizontal: 15, paddingBottom: 12},
});
