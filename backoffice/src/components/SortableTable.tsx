import {TablePagination} from '@mui/material';
import {orderBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import DataTable, {
  type DataTableProps,
  type TableColumn,
  type TableSort,
} from './DataTable';

const PAGE_SIZE = 50;

/** Sorts and pages rows that are all loaded. */
export default function SortableTable<Row extends {id: string | number}>({
  label,
  columns,
  rows,
}: Omit<DataTableProps<Row>, 'sort' | 'onSort'>): ReactElement {
  const [sort, setSort] = useState<TableSort>();
  const [chosenIndex, setChosenIndex] = useState(0);
  const pageIndex = chosenIndex * PAGE_SIZE < rows.length ? chosenIndex : 0;
  const getSortValue = columns.find(
    ({heading}) => heading === sort?.heading,
  )?.getSortValue;
  const sortedRows =
    sort && getSortValue
      ? orderBy(rows, [getSortValue], [sort.direction])
      : rows;

  function handleSort({heading, align}: TableColumn<Row>): void {
    const isDescending =
      sort?.heading === heading ? sort.direction === 'asc' : align === 'right';
    setSort({heading, direction: isDescending ? 'desc' : 'asc'});
    setChosenIndex(0);
  }

  return (
    <>
      <DataTable
        label={label}
        columns={columns}
        rows={sortedRows.slice(
          pageIndex * PAGE_SIZE,
          (pageIndex + 1) * PAGE_SIZE,
        )}
        sort={sort}
        onSort={handleSort}
      />
      {rows.length > PAGE_SIZE && (
        <TablePagination
          component="div"
          count={rows.length}
          page={pageIndex}
          rowsPerPage={PAGE_SIZE}
          rowsPerPageOptions={[]}
          onPageChange={(_event, index) => setChosenIndex(index)}
        />
      )}
    </>
  );
}
