import UploadIcon from '@mui/icons-material/Upload';
import {Button} from '@mui/material';
import {useRef, type ReactElement} from 'react';

interface FileButtonProps {
  title: string;
  accept: string;
  isLoading?: boolean;
  onSelect(file: File): void;
}

export default function FileButton({
  title,
  accept,
  isLoading,
  onSelect,
}: FileButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <div>
      <Button
        variant="outlined"
        startIcon={<UploadIcon />}
        loading={isLoading}
        onClick={() => inputRef.current?.click()}>
        {title}
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={accept}
        onChange={({target}) => {
          const file = target.files?.[0];
          // Without a reset, choosing the same file after editing it fires no event.
          target.value = '';
          if (file) {
            onSelect(file);
          }
        }}
      />
    </div>
  );
}
