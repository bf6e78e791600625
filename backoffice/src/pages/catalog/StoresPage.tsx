import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function StoresPage(): ReactElement {
  return <PageHeader title="Stores" />;
}
