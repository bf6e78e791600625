import {
  formatDateTime,
  getImportStatus,
  type CatalogImport,
  type ImportChoices,
} from '@cartpenny/domain';
import {
  Accordion,
  AccordionDetails,
  AccordionSummary,
  Chip,
  LinearProgress,
  Stack,
  Typography,
  type ChipProps,
} from '@mui/material';
import ExpandMoreIcon from '@mui/icons-material/ExpandMore';
import {useState, type ReactElement} from 'react';
import {IMPORT_KIND_DETAILS} from './importKinds';
import ResultDetails, {STATUS_CHIPS} from './ResultDetails';

function getStatusChip({
  result,
  isDryRun,
}: CatalogImport): Pick<ChipProps, 'label' | 'color'> {
  return result
    ? STATUS_CHIPS[getImportStatus(result, isDryRun)]
    : {label: isDryRun ? 'Checking' : 'Importing'};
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
  // A choice holds only for the matches that it was made for.
  const [choicesByPreviewId, setChoicesByPreviewId] = useState<
    Record<string, ImportChoices>
  >({});
  const previewId = result?.previewId ?? '';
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
          <ResultDetails
            importId={catalogImport.id}
            result={result}
            isDryRun={isDryRun}
            choices={choicesByPreviewId[previewId] ?? {}}
            onChoose={choices => setChoicesByPreviewId({[previewId]: choices})}
          />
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
