import {
  findRowChoice,
  ROW_OUTCOME_LABELS,
  type ImportChoices,
  type PreviewRow,
} from '@cartpenny/domain';
import {Box, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import DataTable, {type TableColumn} from '../../../components/DataTable';
import SecondaryText from '../../../components/SecondaryText';
import ChoiceButtons from './ChoiceButtons';
import ErrorTable from './ErrorTable';

export interface ChoiceProps {
  choices: ImportChoices;
  onChoose(choices: ImportChoices): void;
}

const RECORD_COLUMNS: TableColumn<PreviewRow>[] = [
  {heading: 'Row', renderCell: ({rowNumber}) => rowNumber},
  {
    heading: 'Record',
    renderCell: ({title, description}) => (
      <>
        <b>{title}</b>
        <SecondaryText>{description}</SecondaryText>
      </>
    ),
  },
];

function renderDetails({details: {note, changes}}: PreviewRow): ReactElement {
  return (
    <>
      {note}
      {changes?.map(({column, oldValue, newValue}) => (
        <Box key={column} sx={{overflowWrap: 'anywhere'}}>
          <b>{column}: </b>
          <Box
            component={oldValue ? 'del' : 'i'}
            sx={{color: 'text.secondary'}}>
            {oldValue || 'empty'}
          </Box>
          {' → '}
          {newValue || <i>empty</i>}
        </Box>
      ))}
    </>
  );
}

function createChoiceColumn({
  choices,
  onChoose,
}: ChoiceProps): TableColumn<PreviewRow> {
  return {
    heading: 'Your choice',
    align: 'right',
    renderCell: ({rowNumber, details: {conflictKind}}) =>
      conflictKind && (
        <ChoiceButtons
          kind={conflictKind}
          label={`Choice for row ${rowNumber}`}
          value={findRowChoice(choices, conflictKind, rowNumber)}
          onChange={choice =>
            onChoose({
              ...choices,
              byRowNumber: {...choices.byRowNumber, [rowNumber]: choice},
            })
          }
        />
      ),
  };
}

/** One page of rows that have the same outcome. */
export default function PreviewTable({
  rows,
  ...choiceProps
}: ChoiceProps & {rows: PreviewRow[]}): ReactElement {
  const outcome = rows[0]?.outcome;
  if (!outcome) {
    return (
      <Typography color="textSecondary" sx={{p: 2}}>
        No rows match. Try fewer words, or another tab.
      </Typography>
    );
  }
  if (outcome === 'invalid') {
    return (
      <ErrorTable errors={rows.flatMap(row => row.details.errors ?? [])} />
    );
  }
  const columns = [...RECORD_COLUMNS];
  if (rows.some(({details}) => details.note || details.changes?.length)) {
    columns.push({
      heading: outcome === 'updated' ? 'Changes' : 'Reason',
      renderCell: renderDetails,
    });
  }
  if (outcome === 'undecided') {
    columns.push(createChoiceColumn(choiceProps));
  }
  return (
    <Box sx={{'& th:first-of-type': {width: 72}}}>
      <DataTable<PreviewRow & {id: number}>
        label={ROW_OUTCOME_LABELS[outcome]}
        columns={columns}
        rows={rows.map(row => ({...row, id: row.rowNumber}))}
      />
    </Box>
  );
}
