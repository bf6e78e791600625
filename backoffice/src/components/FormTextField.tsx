import {TextField, type TextFieldProps} from '@mui/material';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  helperText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: {ref, value = '', ...field},
    fieldState: {error},
  } = useController({control, name});
  return (
    <TextField
      fullWidth
      {...textFieldProps}
      {...field}
      value={value}
      inputRef={ref}
      error={error !== undefined}
      helperText={error?.message ?? helperText}
    />
  );
}
