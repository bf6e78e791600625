import {parseBarcode} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import Screen from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/types';
import ProductView from './product/ProductView';
import ScanHeaderActions from './ScanHeaderActions';
import {useScan} from './useScan';

export default function ProductDetailScreen({
  route,
}: StackScreenProps<'ProductDetail'>): ReactElement {
  const {barcode, scanId} = route.params;
  const {value: scan} = useScan(scanId);
  return (
    <Screen>
      {scan && <ScanHeaderActions scan={scan} />}
      <ProductView key={barcode} gtin={parseBarcode(barcode) ?? barcode} />
    </Screen>
  );
}
