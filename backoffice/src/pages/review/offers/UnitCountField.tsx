import {receiptLineFormSchema} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import ParsedTextField from '../ParsedTextField';

interface UnitCountFieldProps {
  unitCount: number;
  onChange(unitCount: number): void;
}

export default function UnitCountField({
  unitCount,
  onChange,
}: UnitCountFieldProps): ReactElement {
  return (
    <ParsedTextField
      label="Units on the photo"
      formattedValue={String(unitCount)}
      errorMessage="Enter a whole number"
      parseText={text =>
        receiptLineFormSchema.shape.quantity.safeParse(text).data
      }
      onChange={onChange}
    />
  );
}
