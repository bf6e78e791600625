import {itemFieldsSchema} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import FormDialog from '../../../components/FormDialog';
import FormField from '../../../components/FormField';
import {useServices} from '../../../context/RuntimeContext';

const formSchema = itemFieldsSchema.pick({text: true});

interface ItemNameDialogProps {
  scanId: string;
  onClose(): void;
}

export default function ItemNameDialog({
  scanId,
  onClose,
}: ItemNameDialogProps): ReactElement {
  const {aisleScans} = useServices();
  return (
    <FormDialog
      title="What is this item?"
      schema={formSchema}
      defaultValues={{text: ''}}
      onSubmit={({text}) => aisleScans.nameScan(scanId, text)}
      onClose={onClose}>
      {fieldProps => (
        <FormField
          {...fieldProps}
          name="text"
          label="Item name"
          hint="This list will recognize the barcode next time."
          autoFocus
        />
      )}
    </FormDialog>
  );
}
