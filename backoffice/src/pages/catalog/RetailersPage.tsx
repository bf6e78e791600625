import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function RetailersPage(): ReactElement {
  return <PageHeader title="Retailers" />;
}
