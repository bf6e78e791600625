import {Link} from '@mui/material';
import type {PropsWithChildren, ReactElement} from 'react';

export default function ReceiptLink({
  onOpen,
  children,
}: PropsWithChildren<{onOpen(): void}>): ReactElement {
  return (
    <Link
      component="button"
      variant="body2"
      aria-haspopup="dialog"
      sx={{textAlign: 'left'}}
      onClick={onOpen}>
      {children}
    </Link>
  );
}
