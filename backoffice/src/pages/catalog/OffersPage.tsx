import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function OffersPage(): ReactElement {
  return <PageHeader title="Offers" />;
}
