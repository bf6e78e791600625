import type {ReactElement} from 'react';
import Screen from '../../../components/Screen';

export default function TicketListScreen(): ReactElement {
  return <Screen />;
}
