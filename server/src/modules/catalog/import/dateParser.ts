import {
  DATE_ORDER_LABELS,
  DATE_ORDERS,
  formatDate,
  type CalendarDate,
  type DateOrder,
} from '@cartpenny/domain';
import {FieldError} from '../catalogChange';
import {explainInvalidDate, parseDateReadings} from './dateCell';
import type {FileHeader} from './files/fileHeader';
import type {FileRow, OpenedFile} from './files/fileRow';
import {FileError} from './importResult';
import type {RowBuffer} from './rowBuffer';

/** Parses all the dates of one file in one order: the operator's, or that of the first date that is valid in only one. */
export class DateParser {
  private readonly columnIndexes: number[];
  /** What set `order`, in the operator's words. */
  private orderSource = 'the chosen date order';
  /** Describes the first date that has several readings. */
  private ambiguityError?: FileError;

  constructor(
    {layout, columnIndexes}: FileHeader,
    private order?: DateOrder,
  ) {
    this.columnIndexes = [...columnIndexes]
      .filter(([field]) => layout.columns[field]?.isDate)
      .map(([, columnIndex]) => columnIndex);
  }

  /**
   * Yields `rows` in sequence, each when `parseCell` can parse it. From the first
   * ambiguous date, rows wait in `buffer` until a later one determines the order.
   * Throws a FileError if none does.
   */
  async *deferAmbiguousRows(
    rows: OpenedFile['rows'],
    buffer: RowBuffer<FileRow>,
  ): AsyncGenerator<FileRow> {
    for await (const row of rows) {
      if (!this.order) {
        this.detectOrder(row);
      }
      if (!this.ambiguityError) {
        yield row;
        continue;
      }
      await buffer.addRow(row);
      if (this.order) {
        this.ambiguityError = undefined;
        for await (const batch of buffer.readBatches()) {
          yield* batch;
        }
      }
    }
    if (this.ambiguityError) {
      throw this.ambiguityError;
    }
  }

  parseCell(field: string, cell: string): CalendarDate {
    const readings = parseDateReadings(cell);
    // Until the order is known, only dates that are equal in both orders arrive.
    const order = this.order ?? 'month-first';
    const date = readings[order];
    if (date) {
      return date;
    }
    const cellOrder = DATE_ORDERS.find(candidate => readings[candidate]);
    if (cellOrder) {
      throw new FieldError(
        field,
        `This date is ${DATE_ORDER_LABELS[cellOrder]}, but ${this.orderSource} is ${DATE_ORDER_LABELS[order]}. Write every date in one order, or as year-month-day (2027-03-31)`,
      );
    }
    throw new FieldError(field, explainInvalidDate(cell));
  }

  private detectOrder({rowNumber, cells}: FileRow): void {
    for (const columnIndex of this.columnIndexes) {
      const cell = cells[columnIndex] ?? '';
      const readings = parseDateReadings(cell);
      const dates = [...new Set(Object.values(readings))].filter(Boolean);
      if (dates.length > 1) {
        this.ambiguityError ??= new FileError(
          `The date ${cell} is ambiguous: it can mean ${dates.map(date => formatDate(date)).join(' or ')}, and no other date in the file shows which. Choose the date order (month-first or day-first), or write the dates as year-month-day (2027-03-31)`,
          rowNumber,
        );
      } else if (readings['month-first'] !== readings['day-first']) {
        this.order = DATE_ORDERS.find(order => readings[order]);
        this.orderSource = `${cell} in row ${rowNumber}`;
        return;
      }
    }
  }
}
