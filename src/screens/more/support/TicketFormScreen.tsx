import type {ReactElement} from 'react';
import Screen from '../../../components/Screen';

export default function TicketFormScreen(): ReactElement {
  return <Screen />;
}
