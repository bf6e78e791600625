import {
  CONFLICT_KINDS,
  countRowOutcomes,
  formatCount,
  getImportStatus,
  isConfirmable,
  summarizeImport,
  type ImportStatus,
} from '@cartpenny/domain';
import {Alert, AlertTitle, Button, Stack, type AlertColor} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {api} from '../../../api';
import {queryClient} from '../../../queryClient';
import ErrorTable from './ErrorTable';
import PreviewRows, {type PreviewProps} from './PreviewRows';

export const IMPORTS_QUERY_KEY = ['catalogImports'];

export const STATUS_CHIPS: Record<
  ImportStatus,
  {label: string; color: AlertColor}
> = {
  invalid: {label: 'Has problems', color: 'error'},
  outdated: {label: 'Review again', color: 'warning'},
  undecided: {label: 'Needs your choice', color: 'warning'},
  checked: {label: 'Checked', color: 'info'},
  saved: {label: 'Imported', color: 'success'},
};

/** The server lists any row that this estimate misses. */
function countMissingChoices({result, choices}: PreviewProps): number {
  return (
    sumBy(CONFLICT_KINDS, kind =>
      choices.byKind?.[kind] ? 0 : (result.undecidedCounts?.[kind] ?? 0),
    ) - Object.keys(choices.byRowNumber ?? {}).length
  );
}

export default function ResultDetails({
  isDryRun,
  ...props
}: PreviewProps & {isDryRun: boolean}): ReactElement {
  const {importId, result, choices} = props;
  const status = getImportStatus(result, isDryRun);
  const [outcome, ...omissions] = summarizeImport(result, isDryRun);
  const missingCount = countMissingChoices(props);
  const confirmation = useMutation({
    mutationFn: (previewId: string) =>
      api.catalog.confirmImport({
        params: {id: importId},
        body: {previewId, choices},
      }),
    // After a lost reply, the list shows whether the import started.
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: IMPORTS_QUERY_KEY}),
  });
  return (
    <Stack spacing={1.5}>
      <Alert
        severity={STATUS_CHIPS[status].color}
        slotProps={{action: {sx: {alignItems: 'center', pt: 0, mr: 0}}}}
        action={
          isConfirmable(result, isDryRun) && (
            <Button
              variant="contained"
              disabled={missingCount > 0}
              loading={confirmation.isPending}
              sx={{whiteSpace: 'nowrap'}}
              onClick={() => confirmation.mutate(result.previewId)}>
              Save these changes
            </Button>
          )
        }>
        <AlertTitle sx={{mb: 0}}>{outcome}</AlertTitle>
        {status === 'outdated' && (
          <div>The rows below show what the file does now.</div>
        )}
        {missingCount > 0 && (
          <div>
            {formatCount(missingCount, 'row needs', 'rows need')} your choice
            under To decide.
          </div>
        )}
        {omissions.map(line => (
          <div key={line}>{line}</div>
        ))}
      </Alert>
      {result.previewId || result.invalidCount ? (
        <PreviewRows
          key={JSON.stringify([result.previewId, countRowOutcomes(result)])}
          {...props}
        />
      ) : (
        status === 'invalid' && <ErrorTable errors={result.errors} />
      )}
    </Stack>
  );
}
