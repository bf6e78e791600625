import type {ReactElement} from 'react';
import Screen from '../../../components/Screen';

export default function CashOutScreen(): ReactElement {
  return <Screen />;
}
