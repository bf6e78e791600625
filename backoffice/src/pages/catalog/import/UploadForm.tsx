import {
  DATE_ORDER_LABELS,
  DATE_ORDERS,
  IMPORT_COLUMNS,
  isConfirmable,
  MAX_IMPORT_BYTE_SIZE,
  type CatalogImport,
  type DateOrder,
  type ImportColumn,
  type ImportKind,
} from '@cartpenny/domain';
import {
  Button,
  Card,
  MenuItem,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {api} from '../../../api';
import FieldRow from '../components/FieldRow';
import FileButton from '../components/FileButton';
import {createUploadRequest} from '../uploadRequest';
import {IMPORT_KIND_DETAILS} from './importKinds';

const ENCODING_LABELS = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Windows-1252',
  'utf-16le': 'UTF-16LE',
  macintosh: 'Mac Roman',
};

interface UploadFormProps {
  kind: ImportKind;
  imports: CatalogImport[];
  onQueued(importId: string): Promise<unknown>;
}

export default function UploadForm({
  kind,
  imports,
  onQueued,
}: UploadFormProps): ReactElement {
  const [selectedFile, setSelectedFile] = useState<File | null>(null);
  const [encoding, setEncoding] = useState('utf-8');
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [sheetName, setSheetName] = useState('');
  const [latestUpload, setLatestUpload] = useState<{id: string; file: File}>();
  const isWorkbook = /\.xls[xm]?$/i.test(selectedFile?.name ?? '');
  const hasDates = Object.values<ImportColumn>(IMPORT_COLUMNS[kind]).some(
    ({isDate}) => isDate,
  );

  /** Importing a file that was just checked must do what the check showed. */
  function findPreviewId(file: File): string | undefined {
    const check = imports.find(({id}) => id === latestUpload?.id);
    return file === latestUpload?.file &&
      check?.result &&
      isConfirmable(check.result, check.isDryRun)
      ? check.result.previewId
      : undefined;
  }

  const upload = useMutation({
    mutationFn: async ({file, mode}: {file: File; mode: 'dry_run' | 'write'}) =>
      api.catalog.startImport({
        ...(await createUploadRequest(file, MAX_IMPORT_BYTE_SIZE)),
        query: {
          kind,
          mode,
          encoding,
          dateOrder,
          fileName: file.name,
          sheetName: (isWorkbook && sheetName.trim()) || undefined,
          previewId: mode === 'write' ? findPreviewId(file) : undefined,
        },
      }),
    onSuccess({id}, {file}) {
      setLatestUpload({id, file});
      return onQueued(id);
    },
  });
  return (
    <Card component={Stack} spacing={2.5} sx={{p: 2}}>
      <div>
        <Typography variant="h2" gutterBottom>
          Upload an Excel or CSV file of {kind}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {IMPORT_KIND_DETAILS[kind].note} If any row has a problem, nothing is
          saved. An import never deletes.
        </Typography>
      </div>
      <Stack direction="row" spacing={2} sx={{alignItems: 'center'}}>
        <FileButton
          title="Choose file"
          accept=".xlsx,.xlsm,.xls,.csv,.tsv,.txt"
          onSelect={setSelectedFile}
        />
        <Typography
          noWrap
          color={selectedFile ? 'textPrimary' : 'textSecondary'}
          sx={{flex: 1}}>
          {selectedFile?.name ?? 'No file chosen'}
        </Typography>
      </Stack>
      <FieldRow>
        {isWorkbook ? (
          <TextField
            label="Sheet"
            placeholder="Automatic"
            sx={{width: 200}}
            slotProps={{
              inputLabel: {shrink: true},
              htmlInput: {maxLength: 100},
            }}
            value={sheetName}
            onChange={event => setSheetName(event.target.value)}
          />
        ) : (
          <TextField
            select
            label="Encoding"
            sx={{width: 200}}
            value={encoding}
            onChange={event => setEncoding(event.target.value)}>
            {Object.entries(ENCODING_LABELS).map(([value, label]) => (
              <MenuItem key={value} value={value}>
                {label}
              </MenuItem>
            ))}
          </TextField>
        )}
        {hasDates && (
          <TextField
            select
            label="Date order"
            sx={{width: 200}}
            value={dateOrder ?? 'automatic'}
            onChange={({target}) =>
              setDateOrder(DATE_ORDERS.find(order => order === target.value))
            }>
            <MenuItem value="automatic">Automatic</MenuItem>
            {DATE_ORDERS.map(order => (
              <MenuItem key={order} value={order}>
                {DATE_ORDER_LABELS[order]}
              </MenuItem>
            ))}
          </TextField>
        )}
      </FieldRow>
      <Stack direction="row" spacing={1} sx={{justifyContent: 'flex-end'}}>
        {(['dry_run', 'write'] as const).map(mode => (
          <Button
            key={mode}
            variant={mode === 'write' ? 'contained' : 'outlined'}
            disabled={!selectedFile || upload.isPending}
            loading={upload.isPending && upload.variables.mode === mode}
            onClick={() =>
              selectedFile && upload.mutate({file: selectedFile, mode})
            }>
            {mode === 'write' ? 'Import' : 'Check without saving'}
          </Button>
        ))}
      </Stack>
    </Card>
  );
}
