import {InputAdornment, Stack} from '@mui/material';
import type {PropsWithChildren, ReactElement} from 'react';

export const DATE_FIELD_PROPS = {
  type: 'date',
  slotProps: {inputLabel: {shrink: true}},
};

export const DOLLAR_FIELD_PROPS = {
  slotProps: {
    input: {
      startAdornment: <InputAdornment position="start">$</InputAdornment>,
    },
  },
};

export default function FieldRow({children}: PropsWithChildren): ReactElement {
  return (
    <Stack
      direction={{xs: 'column', sm: 'row'}}
      spacing={2}
      sx={{alignItems: 'flex-start'}}>
      {children}
    </Stack>
  );
}
