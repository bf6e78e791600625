import type {ReactElement} from 'react';
import QueryLoadState from '../../components/QueryLoadState';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import type {StackScreenProps} from '../../navigation/types';
import {useScanQuery} from '../../queries/scans';
import ScanDetails from './ScanDetails';
import ScanHeaderActions from './ScanHeaderActions';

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
      <ScanHeaderActions scan={scan} title="Scan result" />
      <ScanDetails key={scan.id} scan={scan} />
    </Screen>
  );
}
