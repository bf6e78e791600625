import type {ImportError} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import DataTable, {type TableColumn} from '../../../components/DataTable';

const COLUMNS: TableColumn<ImportError & {id: number}>[] = [
  {heading: 'Row', renderCell: ({rowNumber}) => rowNumber},
  {heading: 'Column', renderCell: ({column}) => column},
  {heading: 'Value', renderCell: ({value}) => value},
  {heading: 'Problem', renderCell: ({message}) => message},
];

export default function ErrorTable({
  errors,
}: {
  errors: ImportError[];
}): ReactElement {
  return (
    <DataTable
      label="Problems"
      columns={COLUMNS}
      rows={errors.map((error, id) => ({...error, id}))}
    />
  );
}
