import {Autocomplete, TextField} from '@mui/material';
import {useMemo, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type {Option} from '../catalogQueries';

interface FormOptionFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: Option[];
}

/** A searchable choice. It takes several options if the field's value is an array. */
export default function FormOptionField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormOptionFieldProps<Values, Output>): ReactElement {
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  const isMultiple = Array.isArray(field.value);
  // Autocomplete clears the typed text whenever its value's identity changes.
  const selectedOptions = useMemo(
    () =>
      [field.value]
        .flat()
        .flatMap(value => options.filter(option => option.value === value)),
    [field.value, options],
  );
  return (
    <Autocomplete
      fullWidth
      autoHighlight
      size="small"
      multiple={isMultiple}
      options={options}
      value={isMultiple ? selectedOptions : (selectedOptions[0] ?? null)}
      onBlur={field.onBlur}
      onChange={(_event, selection) =>
        field.onChange(
          Array.isArray(selection)
            ? selection.map(({value}) => value)
            : (selection?.value ?? ''),
        )
      }
      renderInput={inputProps => (
        <TextField
          {...inputProps}
          label={label}
          inputRef={field.ref}
          error={error !== undefined}
          helperText={error?.message}
        />
      )}
    />
  );
}
