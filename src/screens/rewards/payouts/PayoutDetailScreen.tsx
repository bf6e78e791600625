import type {ReactElement} from 'react';
import Screen from '../../../components/Screen';

export default function PayoutDetailScreen(): ReactElement {
  return <Screen />;
}
