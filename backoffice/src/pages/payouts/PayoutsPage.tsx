import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function PayoutsPage(): ReactElement {
  return <PageHeader title="Payouts" />;
}
