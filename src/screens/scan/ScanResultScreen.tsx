import type {ReactElement} from 'react';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import type {StackScreenProps} from '../../navigation/types';
import ProductView from './product/ProductView';
import ContentResult from './result/ContentResult';
import LinkResult from './result/LinkResult';
import ScanHeaderActions from './ScanHeaderActions';
import {useScan} from './useScan';

export default function ScanResultScreen({
  navigation,
  route,
}: StackScreenProps<'ScanResult'>): ReactElement {
  const {value: scan, errorCode, reload} = useScan(route.params.scanId);
  if (scan === undefined) {
    return (
      <LoadState subject="this scan" errorCode={errorCode} onRetry={reload} />
    );
  }
  if (scan === null) {
    return (
      <StateView
        icon="delete-outline"
        title="This scan was deleted"
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    );
  }
  const {content} = scan;
  return (
    <Screen>
      <ScanHeaderActions scan={scan} />
      {content.contentType === 'url' ? (
        <LinkResult key={scan.id} scan={scan} content={content} />
      ) : content.contentType === 'product' ? (
        <ProductView gtin={content.gtin} />
      ) : (
        <ContentResult scan={scan} content={content} />
      )}
    </Screen>
  );
}
