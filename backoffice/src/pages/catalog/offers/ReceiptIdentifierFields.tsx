import AddIcon from '@mui/icons-material/Add';
import CloseIcon from '@mui/icons-material/Close';
import {Button, IconButton, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import FormTextField from '../../../components/FormTextField';
import {useRetailerOptions, type Option} from '../catalogQueries';
import FieldRow from '../components/FieldRow';
import FormOptionField from '../components/FormOptionField';
import type {OfferFormProps} from './offerForm';

const KIND_OPTIONS: Option[] = [
  {value: 'alias', label: 'Wording'},
  {value: 'item_number', label: 'Item number'},
];

export default function ReceiptIdentifierFields({
  control,
}: OfferFormProps): ReactElement {
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'receiptTerms',
  });
  const [defaultRetailerId = ''] = useWatch({control, name: 'retailerIds'});
  const retailerOptions = useRetailerOptions();
  return (
    <>
      <div>
        <Typography variant="h2" component="h3">
          On receipts
        </Typography>
        <Typography variant="body2" color="textSecondary">
          How each retailer prints the product. Wording that reviewers confirm
          is added here too.
        </Typography>
      </div>
      {fields.map(({id}, index) => (
        <FieldRow key={id}>
          <FormTextField
            control={control}
            name={`receiptTerms.${index}.value`}
            label="Printed as"
            sx={{minWidth: '36%'}}
          />
          <FormOptionField
            control={control}
            name={`receiptTerms.${index}.kind`}
            label="Match by"
            options={KIND_OPTIONS}
          />
          <FormOptionField
            control={control}
            name={`receiptTerms.${index}.retailerId`}
            label="At"
            options={retailerOptions}
          />
          <IconButton
            aria-label={`Remove receipt line ${index + 1}`}
            onClick={() => remove(index)}>
            <CloseIcon />
          </IconButton>
        </FieldRow>
      ))}
      <Button
        startIcon={<AddIcon />}
        sx={{alignSelf: 'flex-start'}}
        onClick={() =>
          append({value: '', kind: 'alias', retailerId: defaultRetailerId})
        }>
        Add receipt line
      </Button>
    </>
  );
}
