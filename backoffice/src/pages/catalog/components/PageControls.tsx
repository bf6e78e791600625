import {CATALOG_PAGE_SIZE} from '@cartpenny/domain';
import {TablePagination} from '@mui/material';
import type {ReactElement} from 'react';

interface PageControlsProps {
  totalCount: number;
  pageIndex: number;
  onChange(pageIndex: number): void;
}

function formatRowRange({
  from,
  to,
  count,
}: Record<'from' | 'to' | 'count', number>): string {
  return `${from.toLocaleString()}–${to.toLocaleString()} of ${count.toLocaleString()}`;
}

export default function PageControls({
  totalCount,
  pageIndex,
  onChange,
}: PageControlsProps): ReactElement {
  return (
    <TablePagination
      component="div"
      showFirstButton
      showLastButton
      count={totalCount}
      page={pageIndex}
      rowsPerPage={CATALOG_PAGE_SIZE}
      rowsPerPageOptions={[]}
      labelDisplayedRows={formatRowRange}
      onPageChange={(_event, index) => onChange(index)}
    />
  );
}
