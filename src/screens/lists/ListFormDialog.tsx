import {
  LIST_TYPES,
  listFieldsSchema,
  type ShoppingList,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import AppDialog from '../../components/AppDialog';
import ChoiceChip from '../../components/ChoiceChip';
import FormField from '../../components/FormField';
import {LIST_TYPE_APPEARANCES} from '../../components/lists/listTypes';
import Row from '../../components/Row';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {describeError} from '../../utils/errorMessages';

interface ListFormDialogProps {
  /** The list to rename. Without it, the dialog creates a list and opens it. */
  list?: ShoppingList;
  onClose(): void;
}

export default function ListFormDialog({
  list,
  onClose,
}: ListFormDialogProps): ReactElement {
  const navigation = useNavigation();
  const createList = useAppStore('lists', state => state.createList);
  const renameList = useAppStore('lists', state => state.renameList);
  const form = useForm({
    resolver: zodResolver(listFieldsSchema),
    defaultValues: {name: list?.name ?? '', type: list?.type ?? 'grocery'},
  });
  const {field: typeField} = useController({
    control: form.control,
    name: 'type',
  });

  const [handleSubmit] = useExclusiveAction(() =>
    form.handleSubmit(async fields => {
      try {
        if (list) {
          await renameList(list.id, fields.name);
        } else {
          navigation.navigate('ListDetail', {listId: await createList(fields)});
        }
        onClose();
      } catch (error) {
        form.setError('name', {message: describeError(error)});
      }
    })(),
  );

  return (
    <AppDialog
      title={list ? 'Rename list' : 'New list'}
      confirmAction={{label: list ? 'Save' : 'Create', onPress: handleSubmit}}
      isDirty={form.formState.isDirty}
      onCancel={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="List name"
        placeholder={`Like “${LIST_TYPE_APPEARANCES[typeField.value].exampleName}”`}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => handleSubmit()}
      />
      {!list && (
        <Row isWrapping gap={6} role="radiogroup" aria-label="List type">
          {LIST_TYPES.map(type => (
            <ChoiceChip
              key={type}
              title={LIST_TYPE_APPEARANCES[type].title}
              isSelected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </Row>
      )}
    </AppDialog>
  );
}
