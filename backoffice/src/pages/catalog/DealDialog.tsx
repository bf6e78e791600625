import {
  addCalendarDays,
  dealInputSchema,
  type CatalogDeal,
  type DealInput,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import {useCatalogMutation, useRetailerOptions} from './catalogQueries';
import type {EditorProps} from './components/CatalogList';
import FieldRow, {DATE_FIELD_PROPS} from './components/FieldRow';
import FormOptionField from './components/FormOptionField';

export default function DealDialog({
  row,
  onClose,
}: EditorProps<CatalogDeal>): ReactElement {
  const retailerOptions = useRetailerOptions();
  const today = dayjs().format('YYYY-MM-DD');
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(dealInputSchema),
    defaultValues: row ?? {
      retailerId: '',
      title: '',
      priceText: '',
      weekStart: today,
      weekEnd: addCalendarDays(today, 6),
    },
  });
  const mutation = useCatalogMutation({
    sendChange: (body: DealInput) =>
      row
        ? api.catalog.updateDeal({params: {id: row.id}, body})
        : api.catalog.createDeal({body}),
    successMessage: 'Deal saved',
    setError,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={row ? 'Edit deal' : 'New deal'}
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}>
      <FormTextField control={control} name="title" label="Product" autoFocus />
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
    </FormDialog>
  );
}
