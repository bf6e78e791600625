import {
  DEFAULT_REGION,
  retailerFormSchema,
  type CatalogRetailer,
  type RetailerInput,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import {REGION_OPTIONS, useCatalogMutation} from './catalogQueries';
import type {EditorProps} from './components/CatalogList';
import FormOptionField from './components/FormOptionField';

export default function RetailerDialog({
  row,
  onClose,
}: EditorProps<CatalogRetailer>): ReactElement {
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(retailerFormSchema),
    defaultValues: {
      name: row?.name ?? '',
      regions: row?.regions ?? [DEFAULT_REGION],
      aliases: row?.aliases.join('\n') ?? '',
    },
  });
  const mutation = useCatalogMutation({
    sendChange: (body: RetailerInput) =>
      row
        ? api.catalog.updateRetailer({params: {id: row.id}, body})
        : api.catalog.createRetailer({body}),
    successMessage: 'Retailer saved',
    setError,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={row ? 'Edit retailer' : 'New retailer'}
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}>
      <FormTextField control={control} name="name" label="Name" autoFocus />
      <FormOptionField
        control={control}
        name="regions"
        label="Regions"
        options={REGION_OPTIONS}
      />
      <FormTextField
        control={control}
        name="aliases"
        label="Other names"
        multiline
        minRows={3}
        helperText="One per line, as receipts and store files print them"
      />
    </FormDialog>
  );
}
