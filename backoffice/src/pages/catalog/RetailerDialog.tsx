import {
  DEFAULT_REGION,
  retailerFormSchema,
  type CatalogRetailer,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {api} from '../../api';
import FormTextField from '../../components/FormTextField';
import {REGION_OPTIONS} from './catalogQueries';
import ColorField from './components/ColorField';
import FormOptionField from './components/FormOptionField';
import ImageField from './components/ImageField';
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
        color: row?.color ?? '',
        logoKey: row?.logoKey ?? null,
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
          <ColorField
            control={control}
            name="color"
            label="Brand color"
            helperText="Optional. For map pins and circulars, like #2A6F37"
          />
          <ImageField control={control} name="logoKey" noun="logo" />
        </>
      )}
    </RecordDialog>
  );
}
