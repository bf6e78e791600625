import {OFFER_CATEGORY_LABELS} from '@cartpenny/domain';
import {Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import FormTextField from '../../../components/FormTextField';
import {REGION_OPTIONS, useRetailerOptions} from '../catalogQueries';
import FieldRow, {DATE_FIELD_PROPS} from '../components/FieldRow';
import FormOptionField from '../components/FormOptionField';
import BudgetFields from './BudgetFields';
import type {OfferFormProps} from './offerForm';
import ReceiptIdentifierFields from './ReceiptIdentifierFields';
import RewardFields from './RewardFields';

const CATEGORY_OPTIONS = Object.entries(OFFER_CATEGORY_LABELS).map(
  ([value, label]) => ({value, label}),
);

export default function OfferFields({control}: OfferFormProps): ReactElement {
  const retailerOptions = useRetailerOptions();
  return (
    <Stack spacing={2}>
      <Typography variant="h2" component="h3">
        Product
      </Typography>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="The brand, product and size, without the amount"
        autoFocus
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="brand"
          label="Brand"
          placeholder="Empty if any brand qualifies"
        />
        <FormOptionField
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="productBarcodes"
          label="Barcodes"
          multiline
          maxRows={4}
          helperText="UPC or EAN codes, separated by commas or new lines"
        />
        <FormTextField
          control={control}
          name="externalId"
          label="ID"
          helperText="Optional. A file's row with this id updates the offer"
        />
      </FieldRow>
      <Typography variant="h2" component="h3">
        Reward
      </Typography>
      <RewardFields control={control} />
      <Typography variant="h2" component="h3">
        Limits and review
      </Typography>
      <BudgetFields control={control} />
      <Typography variant="h2" component="h3">
        Where and when
      </Typography>
      <FormOptionField
        control={control}
        name="retailerIds"
        label="Retailers"
        options={retailerOptions}
      />
      <FormOptionField
        control={control}
        name="regions"
        label="Regions"
        options={REGION_OPTIONS}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="startsAt"
          label="First day"
          {...DATE_FIELD_PROPS}
        />
        <FormTextField
          control={control}
          name="endsAt"
          label="Last day"
          helperText="Until midnight in each shopper's time zone"
          {...DATE_FIELD_PROPS}
        />
      </FieldRow>
      <ReceiptIdentifierFields control={control} />
    </Stack>
  );
}
