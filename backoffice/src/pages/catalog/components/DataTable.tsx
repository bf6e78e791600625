import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

export interface TableColumn<Row> {
  heading: string;
  align?: 'right';
  renderCell(row: Row): ReactNode;
}

interface DataTableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  rows: Row[];
}

export default function DataTable<Row extends {id: string | number}>({
  label,
  columns,
  rows,
}: DataTableProps<Row>): ReactElement {
  return (
    <TableContainer>
      <Table size="small" aria-label={label}>
        <TableHead>
          <TableRow>
            {columns.map(({heading, align}) => (
              <TableCell key={heading} align={align} sx={{py: 1.5}}>
                {heading}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map(row => (
            <TableRow key={row.id} hover>
              {columns.map(({heading, align, renderCell}) => (
                <TableCell key={heading} align={align}>
                  {renderCell(row)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
