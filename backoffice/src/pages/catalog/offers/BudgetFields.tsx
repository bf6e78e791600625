import {Checkbox, FormControlLabel, MenuItem, TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import FormTextField from '../../../components/FormTextField';
import FieldRow, {DOLLAR_FIELD_PROPS} from '../components/FieldRow';
import type {OfferFormProps} from './offerForm';

function BudgetField({control}: OfferFormProps): ReactElement {
  const {
    field: {ref, value, onChange, ...field},
    fieldState: {error},
  } = useController({control, name: 'budgetCents'});
  return (
    <FieldRow>
      <TextField
        {...field}
        {...DOLLAR_FIELD_PROPS}
        fullWidth
        label="Budget"
        value={value ?? ''}
        inputRef={ref}
        error={error !== undefined}
        helperText={
          error?.message ??
          'The offer ends when its credits and claims in review reach this. Purchases already made are still paid'
        }
        onChange={onChange}
      />
      <FormControlLabel
        label="No limit"
        sx={{flexShrink: 0}}
        control={
          <Checkbox
            checked={value === null}
            onChange={(_event, isChecked) => onChange(isChecked ? null : '')}
          />
        }
      />
    </FieldRow>
  );
}

/** A coupon has no budget or review, because retailers report no redemptions. */
export default function BudgetFields({control}: OfferFormProps): ReactElement {
  const cashBack = useWatch({control, name: 'cashBack'});
  return (
    <>
      {cashBack && <BudgetField control={control} />}
      <FieldRow>
        <FormTextField
          control={control}
          name="maxActivationCount"
          label="Maximum activations"
          helperText="Empty if any number of shoppers can activate it"
        />
        {cashBack && (
          <FormTextField
            select
            control={control}
            name="reviewMode"
            label="Review mode"
            helperText="With Automatic, any doubt still goes to a reviewer">
            <MenuItem value="manual">Manual</MenuItem>
            <MenuItem value="automatic">Automatic</MenuItem>
          </FormTextField>
        )}
      </FieldRow>
    </>
  );
}
