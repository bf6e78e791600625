import {CARD_FORMATS, cardFormSchema} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import ChoiceField from '../../components/ChoiceField';
import {CODE_FORMAT_LABELS} from '../../components/codes/formatLabels';
import FormDialog from '../../components/FormDialog';
import FormField from '../../components/FormField';
import {useRetailerOptions} from '../../components/retailers/useRetailers';
import {useServices} from '../../context/RuntimeContext';
import type {Scan} from '../../stores/scanStore';

const FORMAT_OPTIONS = [
  {value: null, title: 'Automatic'},
  ...CARD_FORMATS.map(value => ({value, title: CODE_FORMAT_LABELS[value]})),
];

interface CardFormDialogProps {
  retailerId: string | null;
  onSave(card: Scan): void;
  onClose(): void;
}

export default function CardFormDialog({
  retailerId,
  onSave,
  onClose,
}: CardFormDialogProps): ReactElement {
  const {scans} = useServices();
  const retailerOptions = useRetailerOptions(retailerId);
  return (
    <FormDialog
      title="New loyalty card"
      schema={cardFormSchema}
      defaultValues={{number: '', name: '', retailerId, format: null}}
      onSubmit={async ({code, label}) =>
        onSave(await scans.recordScan(code, label))
      }
      onClose={onClose}>
      {fieldProps => (
        <>
          <FormField
            {...fieldProps}
            name="number"
            label="Card number"
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <ChoiceField
            control={fieldProps.control}
            name="retailerId"
            label="Store"
            options={[{value: null, title: 'Other'}, ...retailerOptions]}
          />
          <FormField
            {...fieldProps}
            name="name"
            label="Name"
            hint="Optional if you choose a store."
          />
          <ChoiceField
            control={fieldProps.control}
            name="format"
            label="Barcode"
            options={FORMAT_OPTIONS}
          />
        </>
      )}
    </FormDialog>
  );
}
