import {
  IMPORT_COLUMNS,
  type ImportColumn,
  type ImportKind,
} from '@cartpenny/domain';
import DownloadIcon from '@mui/icons-material/Download';
import {Button, Card, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import DataTable, {type TableColumn} from '../../../components/DataTable';
import {IMPORT_KIND_DETAILS} from './importKinds';

const COLUMNS: TableColumn<ImportColumn & {id: string}>[] = [
  {heading: 'Column', renderCell: ({headings}) => <b>{headings[0]}</b>},
  {heading: 'Required', renderCell: ({isRequired}) => isRequired && 'Yes'},
  {heading: 'Holds', renderCell: ({description}) => description},
];

export default function ColumnGuide({kind}: {kind: ImportKind}): ReactElement {
  const rows = Object.entries<ImportColumn>(IMPORT_COLUMNS[kind]).map(
    ([id, column]) => ({id, ...column}),
  );
  return (
    // Beside the form, the guide takes the form's height and scrolls.
    <Card
      component="section"
      aria-label="Column guide"
      tabIndex={0}
      sx={{contain: {md: 'size'}, overflow: 'auto'}}>
      <Stack
        direction="row"
        sx={{
          alignItems: 'center',
          justifyContent: 'space-between',
          px: 2,
          pt: 1.5,
        }}>
        <Typography variant="h2">
          {rows.length} columns, in any order
        </Typography>
        <Button
          startIcon={<DownloadIcon />}
          href={IMPORT_KIND_DETAILS[kind].templateUrl}
          download={`${kind}.csv`}>
          Download template
        </Button>
      </Stack>
      <DataTable label="Columns" columns={COLUMNS} rows={rows} />
    </Card>
  );
}
