import {
  DEFAULT_REGION,
  retailerFormSchema,
  type CatalogRetailer,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {api} from '../../api';
import FormTextField from '../../components/FormTextField';
import {REGION_OPTIONS} from './catalogQueries';
import FormOptionField from './components/FormOptionField';
import RecordDialog, {type EditorProps} from './components/RecordDialog';

export default function RetailerDialog({
  row,
  onClose,
}: EditorProps<CatalogRetailer>): ReactElement {
  return (
    <RecordDialog
      recordType="Retailer"
      row={row}
      schema={retailerFormSchema}
      defaultValues={{
        name: row?.name ?? '',
        regions: row?.regions ?? [DEFAULT_REGION],
        aliases: row?.aliases.join('\n') ?? '',
      }}
      createRecord={api.catalog.createRetailer}
      updateRecord={api.catalog.updateRetailer}
      onClose={onClose}>
      {control => (
        <>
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
        </>
      )}
    </RecordDialog>
  );
}
