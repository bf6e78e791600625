import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function TicketsPage(): ReactElement {
  return <PageHeader title="Tickets" />;
}
