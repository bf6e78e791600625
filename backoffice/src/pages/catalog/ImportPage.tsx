import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function ImportPage(): ReactElement {
  return <PageHeader title="Import" />;
}
