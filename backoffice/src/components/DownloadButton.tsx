import {MINUTE_MS} from '@cartpenny/domain';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import {Button} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

function saveFile(fileName: string, bytes: ArrayBuffer): void {
  const url = URL.createObjectURL(new Blob([bytes], {type: 'text/csv'}));
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(url), MINUTE_MS);
}

interface DownloadButtonProps {
  fileName: string;
  fetchFile(options: {timeoutMs: number}): Promise<ArrayBuffer>;
}

/** A link cannot carry the session's token, so the page fetches the file. */
export default function DownloadButton({
  fileName,
  fetchFile,
}: DownloadButtonProps): ReactElement {
  const mutation = useMutation({
    mutationFn: async () =>
      saveFile(fileName, await fetchFile({timeoutMs: DOWNLOAD_TIMEOUT_MS})),
  });
  return (
    <Button
      variant="contained"
      startIcon={<DownloadIcon />}
      loading={mutation.isPending}
      onClick={() => mutation.mutate()}>
      Download CSV
    </Button>
  );
}
