import {
  addCalendarDays,
  dealInputSchema,
  type CatalogDeal,
} from '@cartpenny/domain';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {api} from '../../api';
import FormTextField from '../../components/FormTextField';
import {useRetailerOptions} from './catalogQueries';
import FieldRow, {DATE_FIELD_PROPS} from './components/FieldRow';
import FormOptionField from './components/FormOptionField';
import ImageField from './components/ImageField';
import RecordDialog, {type EditorProps} from './components/RecordDialog';

export default function DealDialog({
  row,
  onClose,
}: EditorProps<CatalogDeal>): ReactElement {
  const retailerOptions = useRetailerOptions();
  const today = dayjs().format('YYYY-MM-DD');
  return (
    <RecordDialog
      recordType="Deal"
      row={row}
      schema={dealInputSchema}
      defaultValues={
        row ?? {
          retailerId: '',
          title: '',
          priceText: '',
          weekStart: today,
          weekEnd: addCalendarDays(today, 6),
          imageKey: null,
        }
      }
      createRecord={api.catalog.createDeal}
      updateRecord={api.catalog.updateDeal}
      onClose={onClose}>
      {control => (
        <>
          <FormTextField
            control={control}
            name="title"
            label="Product"
            helperText="Add the size, like “Whole milk, 1 gal”, so that shoppers see a unit price"
            autoFocus
          />
          <FieldRow>
            <FormOptionField
              control={control}
              name="retailerId"
              label="Retailer"
              options={retailerOptions}
            />
            <FormTextField
              control={control}
              name="priceText"
              label="Price"
              helperText="Like $3.49, $1.99/lb or 2 for $5"
            />
          </FieldRow>
          <FieldRow>
            <FormTextField
              control={control}
              name="weekStart"
              label="First day"
              {...DATE_FIELD_PROPS}
            />
            <FormTextField
              control={control}
              name="weekEnd"
              label="Last day"
              {...DATE_FIELD_PROPS}
            />
          </FieldRow>
          <ImageField control={control} name="imageKey" />
        </>
      )}
    </RecordDialog>
  );
}
