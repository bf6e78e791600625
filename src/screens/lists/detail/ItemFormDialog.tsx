import {
  itemFormSchema,
  MAX_ITEM_QUANTITY,
  type ListItem,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppDialog from '../../../components/AppDialog';
import AppText from '../../../components/AppText';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import {describeError} from '../../../utils/errorMessages';
import type {ItemCommands} from './useItemCommands';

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
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {text: item.text, quantity: String(item.quantity)},
  });
  const itemIndex = movableIds.indexOf(item.id);

  const handleSubmit = form.handleSubmit(async ({text, quantity}) => {
    try {
      // An untouched field is not sent, so that it cannot revert another member's edit.
      await updateItem(listId, item.id, {
        ...(text !== item.text && {text}),
        ...(quantity !== item.quantity && {quantity}),
      });
      onClose();
    } catch (error) {
      form.setError('text', {message: describeError(error)});
    }
  });
  const handleQuantityStep = (step: number): void => {
    const quantity =
      (Math.floor(Number(form.getValues('quantity'))) || 0) + step;
    form.setValue(
      'quantity',
      String(Math.min(Math.max(quantity, 1), MAX_ITEM_QUANTITY)),
      {shouldValidate: true},
    );
  };
  const handleDelete = (): void => {
    onClose();
    commands.deleteItem(item);
  };

  return (
    <AppDialog
      isDirty={form.formState.isDirty}
      title="Edit item"
      confirmAction={{label: 'Save', onPress: handleSubmit}}
      onCancel={onClose}>
      <FormField
        control={form.control}
        name="text"
        label="Item name"
        enterKeyHint="done"
        onSubmitEditing={() => handleSubmit()}
      />
      <FormField
        control={form.control}
        name="quantity"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => handleSubmit()}
        trailingElement={
          <Row gap={0}>
            <IconButton
              icon="remove-circle-outline"
              label="Decrease quantity"
              color="link"
              onPress={() => handleQuantityStep(-1)}
            />
            <IconButton
              icon="add-circle-outline"
              label="Increase quantity"
              color="link"
              onPress={() => handleQuantityStep(1)}
            />
          </Row>
        }
      />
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
    </AppDialog>
  );
}

const styles = StyleSheet.create({order: {paddingRight: 4}});
