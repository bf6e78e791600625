import {Box, InputAdornment} from '@mui/material';
import type {ChangeEvent, ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import FormTextField from '../../../components/FormTextField';

const EMPTY_SWATCH_COLOR = '#ffffff';

interface ColorFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  helperText: string;
}

/** A hexadecimal color that is typed or chosen in the browser's picker. */
export default function ColorField<Values extends FieldValues, Output>(
  props: ColorFieldProps<Values, Output>,
): ReactElement {
  const {field} = useController(props);
  const picker = (
    <InputAdornment position="start">
      <Box
        component="input"
        type="color"
        aria-label={`Pick the ${props.label.toLowerCase()}`}
        value={
          /^#[\dA-F]{6}$/i.test(field.value) ? field.value : EMPTY_SWATCH_COLOR
        }
        onChange={({target}: ChangeEvent<HTMLInputElement>) =>
          field.onChange(target.value.toUpperCase())
        }
        sx={{width: 28, height: 30, p: 0, border: 0, background: 'none'}}
      />
    </InputAdornment>
  );
  return (
    <FormTextField {...props} slotProps={{input: {startAdornment: picker}}} />
  );
}
