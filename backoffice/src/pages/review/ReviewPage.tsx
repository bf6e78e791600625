import type {ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';

export default function ReviewPage(): ReactElement {
  return <PageHeader title="Review" />;
}
