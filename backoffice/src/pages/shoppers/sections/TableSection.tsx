import type {
  RecordRow,
  RecordSectionName,
  ShopperRecord,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import DataTable, {type TableColumn} from '../../../components/DataTable';
import SectionCard from '../../../components/SectionCard';
import SectionPagination from './SectionPagination';

interface TableSectionProps<Name extends RecordSectionName> {
  record: ShopperRecord;
  name: Name;
  title: string;
  columns: TableColumn<RecordRow<Name>>[];
}

export default function TableSection<Name extends RecordSectionName>({
  record,
  name,
  title,
  columns,
}: TableSectionProps<Name>): ReactElement {
  const {rows, totalCount} = record[name];
  return (
    <SectionCard
      title={title}
      emptyMessage={totalCount === 0 && `No ${name} yet.`}>
      <DataTable<RecordRow<Name>> label={title} columns={columns} rows={rows} />
      <SectionPagination record={record} name={name} />
    </SectionCard>
  );
}
