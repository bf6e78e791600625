import type {ZodType} from 'zod';
import {FieldError} from '../catalogChange';

export interface CellError {
  /** Empty for an error in the whole row. */
  field: string;
  message: string;
}

/** Collects every error of one row, without those that only follow from another. */
export class RowErrors {
  readonly errors: CellError[] = [];
  private readonly suppressedFields: string[] = [];

  addError(field: string, message: string): void {
    if (
      !this.suppressedFields.includes(field) &&
      !this.errors.some(
        error => error.field === field && error.message === message,
      )
    ) {
      this.errors.push({field, message});
    }
  }

  /** Drops the later errors of `fields`. */
  suppressFields(...fields: string[]): void {
    this.suppressedFields.push(...fields);
  }

  /** Returns undefined if `parseCell` throws a FieldError. */
  tryParse<Value>(parseCell: () => Value): Value | undefined {
    try {
      return parseCell();
    } catch (error) {
      if (!(error instanceof FieldError)) {
        throw error;
      }
      this.addError(error.field, error.message);
      return undefined;
    }
  }

  /** Adds the schema's issues with the fields that have no error yet. */
  parseValues<Output>(
    schema: ZodType<Output>,
    values: object,
  ): Output | undefined {
    const {data, error} = schema.safeParse(values);
    const failedFields = this.errors.map(({field}) => field);
    for (const {path, message} of error?.issues ?? []) {
      if (!failedFields.includes(String(path[0]))) {
        this.addError(String(path[0]), message);
      }
    }
    return data;
  }
}
