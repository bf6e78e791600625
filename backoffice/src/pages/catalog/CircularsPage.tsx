import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function CircularsPage(): ReactElement {
  return <PageHeader title="Circulars" />;
}
