import {
  SHOPPER_SECTION_PAGE_SIZE,
  shopperRecordQuerySchema,
  type RecordSectionName,
  type ShopperRecord,
} from '@cartpenny/domain';
import {TablePagination} from '@mui/material';
import type {ReactNode} from 'react';
import {useUrlFilters} from '../../../components/useUrlFilters';

export default function SectionPagination({
  record,
  name,
}: {
  record: ShopperRecord;
  name: RecordSectionName;
}): ReactNode {
  const [pageIndexes, updatePageIndexes] = useUrlFilters(
    shopperRecordQuerySchema,
  );
  const fieldName = `${name}Page` as const;
  const {rows, totalCount} = record[name];
  return (
    rows.length < totalCount && (
      <TablePagination
        component="div"
        showFirstButton
        showLastButton
        count={totalCount}
        page={pageIndexes[fieldName]}
        rowsPerPage={SHOPPER_SECTION_PAGE_SIZE}
        rowsPerPageOptions={[]}
        getItemAriaLabel={type => `Go to ${type} page of ${name}`}
        onPageChange={(_event, index) =>
          updatePageIndexes({[fieldName]: index || undefined})
        }
      />
    )
  );
}
