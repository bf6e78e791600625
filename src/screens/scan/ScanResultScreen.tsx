import type {ReactElement} from 'react';
import Screen from '../../components/Screen';

export default function ScanResultScreen(): ReactElement {
  return <Screen />;
}
