import {
  formatDateTime,
  summarizeImport,
  type CatalogImport,
  type ImportError,
  type ImportResult,
} from '@cartpenny/domain';
import {
  Accordion,
  AccordionDetails,
  AccordionSummary,
  Alert,
  AlertTitle,
  Chip,
  LinearProgress,
  Stack,
  Typography,
  type ChipProps,
} from '@mui/material';
import ExpandMoreIcon from '@mui/icons-material/ExpandMore';
import type {ReactElement} from 'react';
import DataTable, {type TableColumn} from '../../../components/DataTable';
import {IMPORT_KIND_DETAILS} from './importKinds';

const ERROR_COLUMNS: TableColumn<ImportError & {id: number}>[] = [
  {heading: 'Row', renderCell: ({rowNumber}) => rowNumber},
  {heading: 'Column', renderCell: ({column}) => column},
  {heading: 'Value', renderCell: ({value}) => value},
  {heading: 'Problem', renderCell: ({message}) => message},
];

function getStatusChip({
  result,
  isDryRun,
}: CatalogImport): Pick<ChipProps, 'label' | 'color'> {
  if (!result) {
    return {label: isDryRun ? 'Checking' : 'Importing'};
  }
  if (result.errorCount > 0) {
    return {label: 'Has problems', color: 'error'};
  }
  return isDryRun
    ? {label: 'Checked', color: 'info'}
    : {label: 'Imported', color: 'success'};
}

function ResultDetails({
  result,
  isDryRun,
}: {
  result: ImportResult;
  isDryRun: boolean;
}): ReactElement {
  const {errors, errorCount} = result;
  const [outcome, ...omissions] = summarizeImport(result, isDryRun);
  return (
    <>
      <Alert
        severity={errorCount > 0 ? 'error' : isDryRun ? 'info' : 'success'}>
        <AlertTitle sx={{mb: 0}}>{outcome}</AlertTitle>
        {omissions.map(line => (
          <div key={line}>{line}</div>
        ))}
        {errorCount > errors.length && `The first ${errors.length} are listed.`}
      </Alert>
      {errorCount > 0 && (
        <DataTable
          label="Problems"
          columns={ERROR_COLUMNS}
          rows={errors.map((error, id) => ({...error, id}))}
        />
      )}
    </>
  );
}

interface ImportReportProps {
  catalogImport: CatalogImport;
  isExpanded: boolean;
  onToggle(isExpanded: boolean): void;
}

export default function ImportReport({
  catalogImport,
  isExpanded,
  onToggle,
}: ImportReportProps): ReactElement {
  const {fileName, kind, createdAt, progress, result, isDryRun} = catalogImport;
  return (
    <Accordion
      variant="outlined"
      disableGutters
      expanded={isExpanded || !result}
      onChange={(_event, value) => onToggle(value)}
      slotProps={{transition: {unmountOnExit: true}}}>
      <AccordionSummary expandIcon={<ExpandMoreIcon />}>
        <Stack component="span" sx={{flex: 1, overflowWrap: 'anywhere'}}>
          <Typography component="span" variant="body2" sx={{fontWeight: 700}}>
            {fileName}
          </Typography>
          <Typography component="span" variant="body2" color="textSecondary">
            {IMPORT_KIND_DETAILS[kind].label} · {formatDateTime(createdAt)}
          </Typography>
        </Stack>
        <Chip
          component="span"
          size="small"
          variant="outlined"
          sx={{alignSelf: 'center', mx: 1}}
          {...getStatusChip(catalogImport)}
        />
      </AccordionSummary>
      <AccordionDetails sx={{pt: 0}}>
        {result ? (
          <ResultDetails result={result} isDryRun={isDryRun} />
        ) : (
          <LinearProgress
            aria-label={`Progress of ${fileName}`}
            variant={progress > 0 ? 'determinate' : 'indeterminate'}
            value={progress * 100}
          />
        )}
      </AccordionDetails>
    </Accordion>
  );
}
