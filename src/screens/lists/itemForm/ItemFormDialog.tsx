import {
  AISLES,
  findAisle,
  formatDecimalAmount,
  itemFormSchema,
  type ItemFormOutput,
  type ListItem,
} from '@cartpenny/domain';
import {pickBy} from 'es-toolkit/object/pickBy';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import AppButton from '../../../components/AppButton';
import ChoiceField from '../../../components/ChoiceField';
import FormDialog from '../../../components/FormDialog';
import FormField from '../../../components/FormField';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ItemCommands} from '../detail/useItemCommands';
import {
  BarcodeField,
  OrderField,
  QuantityField,
  type ItemFieldProps,
} from './itemFormFields';

function RetailerField(fieldProps: ItemFieldProps): ReactElement | null {
  const selectedId = useWatch({
    control: fieldProps.control,
    name: 'retailerId',
  });
  const region = useAppStore('session', state => state.region);
  const options = useAppStore('offers', state => state.retailers)
    .filter(({id, regions}) => id === selectedId || regions.includes(region))
    .map(({id, name}) => ({value: id, title: name}));
  return options.length === 0 ? null : (
    <ChoiceField
      {...fieldProps}
      name="retailerId"
      label="Store"
      options={[{value: null, title: 'Any store'}, ...options]}
    />
  );
}

/** The aisle that the name suggests is stored as null, so that it follows a rename. */
function AisleField(fieldProps: ItemFieldProps): ReactElement {
  const defaultAisle = findAisle(
    useWatch({control: fieldProps.control, name: 'text'}),
  );
  const options = AISLES.filter(aisle => aisle !== defaultAisle).map(
    ({id, label}) => ({
      value: id,
      title: label,
    }),
  );
  return (
    <ChoiceField
      {...fieldProps}
      name="aisleId"
      label="Aisle"
      options={[{value: null, title: defaultAisle.label}, ...options]}
    />
  );
}

interface ItemFormDialogProps {
  listId: string;
  /** The item as it was when the dialog opened. */
  item: ListItem;
  movableIds: string[];
  commands: ItemCommands;
  onClose(): void;
}

export default function ItemFormDialog({
  listId,
  item,
  movableIds,
  commands,
  onClose,
}: ItemFormDialogProps): ReactElement {
  const updateItem = useAppStore('lists', state => state.updateItem);
  const itemIndex = movableIds.indexOf(item.id);
  const {text, quantity, note, priceCents, retailerId, aisleId, barcode} = item;

  async function handleSubmit({
    rowOffset,
    ...fields
  }: ItemFormOutput): Promise<void> {
    // An untouched field is not sent, so that it cannot revert another member's edit.
    await updateItem(
      listId,
      item.id,
      pickBy(fields, (value, field) => value !== item[field]),
    );
    if (rowOffset !== 0) {
      commands.shiftItem(item, rowOffset);
    }
  }
  const handleDelete = (): void => {
    onClose();
    commands.deleteItem(item);
  };

  return (
    <FormDialog
      title="Edit item"
      schema={itemFormSchema}
      defaultValues={{
        text,
        quantity: String(quantity),
        note: note ?? '',
        priceCents: priceCents === null ? '' : formatDecimalAmount(priceCents),
        retailerId,
        aisleId,
        barcode,
        rowOffset: 0,
      }}
      onSubmit={handleSubmit}
      onClose={onClose}>
      {fieldProps => (
        <>
          <FormField {...fieldProps} name="text" label="Item name" />
          <QuantityField {...fieldProps} />
          <FormField
            {...fieldProps}
            name="note"
            label="Note"
            placeholder="Size or brand"
            autoCapitalize="none"
          />
          <FormField
            {...fieldProps}
            name="priceCents"
            label="Price each"
            placeholder="$0.00"
            inputMode="decimal"
          />
          <View>
            <RetailerField {...fieldProps} />
            <AisleField {...fieldProps} />
            <BarcodeField {...fieldProps} />
            {itemIndex >= 0 && movableIds.length > 1 && (
              <OrderField
                {...fieldProps}
                itemIndex={itemIndex}
                itemCount={movableIds.length}
              />
            )}
            <AppButton
              type="clear"
              icon="delete"
              title="Delete item"
              isDestructive
              onPress={handleDelete}
            />
          </View>
        </>
      )}
    </FormDialog>
  );
}
