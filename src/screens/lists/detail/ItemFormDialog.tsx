import {
  itemFormSchema,
  MAX_ITEM_QUANTITY,
  type ListItem,
} from '@cartpenny/domain';
import {clamp} from 'es-toolkit/math/clamp';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import type {z} from 'zod';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import FormDialog, {
  type DialogFieldProps,
} from '../../../components/FormDialog';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ItemCommands} from './useItemCommands';

function QuantityField(
  fieldProps: DialogFieldProps<
    z.input<typeof itemFormSchema>,
    z.output<typeof itemFormSchema>
  >,
): ReactElement {
  const {field} = useController({
    control: fieldProps.control,
    name: 'quantity',
  });
  const handleStep = (step: number): void => {
    const quantity = (Math.floor(Number(field.value)) || 0) + step;
    field.onChange(String(clamp(quantity, 1, MAX_ITEM_QUANTITY)));
  };
  return (
    <FormField
      {...fieldProps}
      name="quantity"
      label="Quantity"
      inputMode="numeric"
      selectTextOnFocus
      trailingElement={
        <Row gap={0}>
          <IconButton
            icon="remove-circle-outline"
            label="Decrease quantity"
            color="link"
            onPress={() => handleStep(-1)}
          />
          <IconButton
            icon="add-circle-outline"
            label="Increase quantity"
            color="link"
            onPress={() => handleStep(1)}
          />
        </Row>
      }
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

  const handleDelete = (): void => {
    onClose();
    commands.deleteItem(item);
  };

  return (
    <FormDialog
      title="Edit item"
      schema={itemFormSchema}
      defaultValues={{text: item.text, quantity: String(item.quantity)}}
      onSubmit={({text, quantity}) =>
        // An untouched field is not sent, so that it cannot revert another member's edit.
        updateItem(listId, item.id, {
          ...(text !== item.text && {text}),
          ...(quantity !== item.quantity && {quantity}),
        })
      }
      onClose={onClose}>
      {fieldProps => (
        <>
          <FormField {...fieldProps} name="text" label="Item name" />
          <QuantityField {...fieldProps} />
          {itemIndex >= 0 && movableIds.length > 1 && (
            <Row gap={0} style={styles.order}>
              <AppText aria-live="polite" style={layoutStyles.fill}>
                Item {itemIndex + 1} of {movableIds.length}
              </AppText>
              <IconButton
                icon="arrow-upward"
                label="Move up"
                color="link"
                disabled={itemIndex === 0}
                onPress={() => commands.shiftItem(item, -1)}
              />
              <IconButton
                icon="arrow-downward"
                label="Move down"
                color="link"
                disabled={itemIndex === movableIds.length - 1}
                onPress={() => commands.shiftItem(item, 1)}
              />
            </Row>
          )}
          <AppButton
            type="clear"
            icon="delete"
            title="Delete item"
            isDestructive
            onPress={handleDelete}
          />
        </>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({order: {paddingRight: 4}});
