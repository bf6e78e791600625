import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableFooter,
  TableHead,
  TableRow,
  TableSortLabel,
} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

export interface TableColumn<Row> {
  heading: string;
  align?: 'right';
  /** The column's cell in a last row of totals. */
  total?: ReactNode;
  renderCell(row: Row): ReactNode;
  getSortValue?(row: Row): string | number;
}

export interface TableSort {
  heading: string;
  direction: 'asc' | 'desc';
}

export interface DataTableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  rows: Row[];
  sort?: TableSort;
  onSort?(column: TableColumn<Row>): void;
}

export default function DataTable<Row extends {id: string | number}>({
  label,
  columns,
  rows,
  sort,
  onSort,
}: DataTableProps<Row>): ReactElement {
  return (
    <TableContainer>
      <Table
        size="small"
        aria-label={label}
        sx={{fontVariantNumeric: 'tabular-nums'}}>
        <TableHead>
          <TableRow>
            {columns.map(column => {
              const {heading, align} = column;
              const direction =
                sort?.heading === heading ? sort.direction : undefined;
              return (
                <TableCell
                  key={heading}
                  align={align}
                  sortDirection={direction}
                  sx={{py: 1.5}}>
                  {onSort && column.getSortValue ? (
                    <TableSortLabel
                      active={direction !== undefined}
                      direction={direction}
                      sx={{'&.Mui-focusVisible': {outline: 'auto'}}}
                      onClick={() => onSort(column)}>
                      {heading}
                    </TableSortLabel>
                  ) : (
                    heading
                  )}
                </TableCell>
              );
            })}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map(row => (
            <TableRow key={row.id} hover>
              {columns.map(({heading, align, renderCell}) => (
                <TableCell
                  key={heading}
                  align={align}
                  sx={align && {whiteSpace: 'nowrap'}}>
                  {renderCell(row)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
        {columns.some(({total}) => total) && (
          <TableFooter>
            <TableRow sx={{bgcolor: 'action.hover'}}>
              {columns.map(({heading, align, total}) => (
                <TableCell
                  key={heading}
                  variant="head"
                  align={align}
                  sx={{whiteSpace: 'nowrap'}}>
                  {total}
                </TableCell>
              ))}
            </TableRow>
          </TableFooter>
        )}
      </Table>
    </TableContainer>
  );
}
