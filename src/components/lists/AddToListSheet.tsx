import {
  fitItemText,
  itemFieldsSchema,
  type NewListItem,
  type ShoppingList,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {describeError} from '../../utils/errorMessages';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import FormField from '../FormField';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import {describeAdditions, describeItemCounts} from './listTexts';
import {LIST_TYPE_APPEARANCES} from './listTypes';
import {useUndoToast} from './useUndoToast';

const FIRST_LIST = {name: 'Groceries', type: 'grocery'} as const;

const formSchema = itemFieldsSchema.pick({text: true});

interface AddToListSheetProps extends Omit<NewListItem, 'text'> {
  /** The sheet asks for a name if this is missing or blank. */
  text?: string;
  onClose(): void;
}

/** Adds one item to a list that the user picks. It shows while it is mounted. */
export default function AddToListSheet({
  text,
  onClose,
  ...itemFields
}: AddToListSheetProps): ReactElement {
  const {haptics} = useDevice();
  const showUndoToast = useUndoToast();
  const lists = useAppStore('lists', state => state.lists);
  const createList = useAppStore('lists', state => state.createList);
  const addItems = useAppStore('lists', state => state.addItems);
  const [initialText] = useState(() => fitItemText(text ?? ''));
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {text: initialText},
  });
  const errorMessage = form.formState.errors.root?.message;

  const [handleSelect] = useExclusiveAction((list?: ShoppingList) =>
    form.handleSubmit(async values => {
      try {
        const listId = list?.id ?? (await createList(FIRST_LIST));
        const edit = await addItems(listId, [{...itemFields, ...values}]);
        haptics.triggerFeedback('success');
        onClose();
        showUndoToast(
          describeAdditions(edit.additions, (list ?? FIRST_LIST).name),
          edit,
        );
      } catch (error) {
        form.setError('root', {message: describeError(error)});
      }
    })(),
  );

  const addIcon = <AppIcon name="add" color="link" />;
  return (
    <BottomSheet title="Add to list" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={styles.item}>
          {initialText ? (
            <AppText variant="title">{initialText}</AppText>
          ) : (
            <FormField
              control={form.control}
              name="text"
              label="Item name"
              placeholder="What is it?"
              autoFocus
              enterKeyHint="done"
              onSubmitEditing={() =>
                lists.length <= 1 && handleSelect(lists[0])
              }
            />
          )}
          {errorMessage !== undefined && (
            <Notice tone="error" message={errorMessage} />
          )}
        </View>
        {lists.map(list => (
          <MenuRow
            key={list.id}
            icon={LIST_TYPE_APPEARANCES[list.type].icon}
            title={list.name}
            subtitle={describeItemCounts(list)}
            trailingElement={addIcon}
            onPress={() => handleSelect(list)}
          />
        ))}
        {lists.length === 0 && (
          <MenuRow
            icon={LIST_TYPE_APPEARANCES[FIRST_LIST.type].icon}
            title={FIRST_LIST.name}
            subtitle="Start your first list"
            trailingElement={addIcon}
            onPress={handleSelect}
          />
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 10},
  item: {padding: 15, paddingBottom: 8, gap: 12},
});
