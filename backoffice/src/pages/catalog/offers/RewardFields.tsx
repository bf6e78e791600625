import {MenuItem, TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import FormTextField from '../../../components/FormTextField';
import FieldRow, {DOLLAR_FIELD_PROPS} from '../components/FieldRow';
import type {OfferFormProps} from './offerForm';

export default function RewardFields({control}: OfferFormProps): ReactElement {
  const {
    field: cashBack,
    fieldState: {error},
  } = useController({control, name: 'cashBack'});
  const {field: couponCode} = useController({control, name: 'couponCode'});
  const {field: budget} = useController({control, name: 'budgetCents'});
  return (
    <>
      <FieldRow>
        <TextField
          select
          fullWidth
          label="Type"
          value={cashBack.value ? 'cash_back' : 'coupon'}
          inputRef={cashBack.ref}
          error={error !== undefined}
          helperText={error?.message}
          onChange={event => {
            const isCashBack = event.target.value === 'cash_back';
            cashBack.onChange(isCashBack);
            budget.onChange(isCashBack ? '' : null);
            couponCode.onChange('');
          }}>
          <MenuItem value="cash_back">Cash back</MenuItem>
          <MenuItem value="coupon">Checkout coupon</MenuItem>
        </TextField>
        <FormTextField
          control={control}
          name="amountCents"
          label="Amount"
          {...DOLLAR_FIELD_PROPS}
        />
        <FormTextField
          control={control}
          name="minQuantity"
          label="Units to buy"
        />
        <FormTextField
          control={control}
          name="maxPerUser"
          label="Limit per shopper"
        />
      </FieldRow>
      {!cashBack.value && (
        <FormTextField
          control={control}
          name="couponCode"
          label="Coupon code"
          helperText="Shoppers see it, with its barcode, after they activate the offer"
        />
      )}
      <FormTextField control={control} name="terms" label="Terms" multiline />
    </>
  );
}
