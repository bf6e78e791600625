import {
  hasVisibleText,
  LIST_TYPES,
  listFieldsSchema,
  type ListFields,
  type ShoppingList,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import ChoiceChip from '../../components/ChoiceChip';
import FormDialog, {type DialogFieldProps} from '../../components/FormDialog';
import FormField from '../../components/FormField';
import {LIST_TYPE_APPEARANCES} from '../../components/lists/listTypes';
import Row from '../../components/Row';
import {useAppStore} from '../../context/RuntimeContext';

const formSchema = listFieldsSchema.refine(({name}) => hasVisibleText(name), {
  path: ['name'],
  error: 'Enter a name for the list',
});

function ListFormFields({
  isTypeEditable,
  ...fieldProps
}: DialogFieldProps<ListFields> & {isTypeEditable: boolean}): ReactElement {
  const {field: typeField} = useController({
    control: fieldProps.control,
    name: 'type',
  });
  return (
    <>
      <FormField
        {...fieldProps}
        name="name"
        label="List name"
        placeholder={`Like “${LIST_TYPE_APPEARANCES[typeField.value].exampleName}”`}
        autoFocus
        selectTextOnFocus
      />
      {isTypeEditable && (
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
    </>
  );
}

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

  async function handleSubmit(fields: ListFields): Promise<void> {
    if (list) {
      await renameList(list.id, fields.name);
    } else {
      const listId = await createList(fields);
      // An open dialog would keep the focus from the new list's entry field.
      onClose();
      navigation.navigate('ListDetail', {listId});
    }
  }

  return (
    <FormDialog
      title={list ? 'Rename list' : 'New list'}
      submitLabel={list ? 'Save' : 'Create'}
      schema={formSchema}
      defaultValues={{name: list?.name ?? '', type: list?.type ?? 'grocery'}}
      onSubmit={handleSubmit}
      onClose={onClose}>
      {fieldProps => <ListFormFields {...fieldProps} isTypeEditable={!list} />}
    </FormDialog>
  );
}
