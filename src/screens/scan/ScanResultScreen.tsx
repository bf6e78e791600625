import {findScanLink} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import QueryLoadState from '../../components/QueryLoadState';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import type {StackScreenProps} from '../../navigation/types';
import {useScanQuery} from '../../queries/scans';
import type {Scan} from '../../stores/scanStore';
import ProductView from './product/ProductView';
import ContentResult from './result/ContentResult';
import LinkResult from './result/LinkResult';
import ScanHeaderActions from './ScanHeaderActions';

function ScanDetails({scan}: {scan: Scan}): ReactElement {
  const {content} = scan;
  if (content.contentType === 'product') {
    return <ProductView gtin={content.gtin} scan={scan} />;
  }
  if (content.contentType === 'url') {
    return <LinkResult scan={scan} link={content} />;
  }
  const link = findScanLink(content);
  return link ? (
    <LinkResult scan={scan} link={link} />
  ) : (
    <ContentResult scan={scan} content={content} />
  );
}

export default function ScanResultScreen({
  navigation,
  route,
}: StackScreenProps<'ScanResult'>): ReactElement {
  const query = useScanQuery(route.params.scanId);
  const scan = query.data;
  if (scan === undefined) {
    return <QueryLoadState subject="this scan" query={query} />;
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
  return (
    <Screen>
      <ScanHeaderActions scan={scan} />
      <ScanDetails key={scan.id} scan={scan} />
    </Screen>
  );
}
