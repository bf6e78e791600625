import {isLoyaltyCard, parseBarcode} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/types';
import {useScanQuery} from '../../queries/scans';
import ProductView from './product/ProductView';
import ScanDetails from './ScanDetails';
import ScanHeaderActions from './ScanHeaderActions';

export default function ProductDetailScreen({
  route,
}: StackScreenProps<'ProductDetail'>): ReactElement {
  const {barcode, scanId} = route.params;
  const {data: scan} = useScanQuery(scanId);
  return (
    <Screen>
      {scan && <ScanHeaderActions scan={scan} title="Product" />}
      {scan && isLoyaltyCard(scan) ? (
        <ScanDetails scan={scan} />
      ) : (
        <ProductView
          key={barcode}
          gtin={parseBarcode(barcode) ?? barcode}
          scan={scan}
        />
      )}
    </Screen>
  );
}
