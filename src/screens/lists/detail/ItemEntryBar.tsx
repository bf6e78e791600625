import {
  MAX_ITEM_TEXT_LENGTH,
  parseItemEntry,
  type NewListItem,
  type ShoppingList,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  View,
  type TextInput,
} from 'react-native';
import IconButton from '../../../components/IconButton';
import InlineField from '../../../components/InlineField';
import {describeAdditions} from '../../../components/lists/listTexts';
import Notice from '../../../components/Notice';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {UndoableEdit} from '../../../services/lists/itemActions';
import {describeError} from '../../../utils/errorMessages';
import ItemSuggestions from './ItemSuggestions';
import PastePreviewSheet from './PastePreviewSheet';
import {MAX_SCROLLED_CELL_COUNT} from './useScrollToItem';
import {useTemporaryValue} from './useTemporaryValue';

const NOTICE_DURATION_MS = 7000;

interface ItemEntryBarProps {
  list: ShoppingList;
  /** The store that the list is filtered by, which new items get. */
  retailerId: string | null;
  onItemsAdded(itemIds: string[]): void;
}

function countLines(text: string): number {
  return text.match(/\S.*/g)?.length ?? 0;
}

/** Sits above the keyboard, within reach of a thumb, and keeps focus for the next item. */
export default function ItemEntryBar({
  list,
  retailerId,
  onItemsAdded,
}: ItemEntryBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const addItems = useAppStore('lists', state => state.addItems);
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  const [isEntering, setIsEntering] = useState(false);
  const [pastedItems, setPastedItems] = useState<NewListItem[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A toast would cover the suggestions.
  const [notice, setNotice] = useTemporaryValue<
    UndoableEdit & {message: string}
  >(NOTICE_DURATION_MS);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setIsEntering(false),
    );
    return () => subscription.remove();
  }, []);

  const handleChange = (text: string): void => {
    const isPaste = countLines(text) > countLines(draft) + 1;
    setPastedItems(isPaste ? parseItemEntry(text) : []);
    setDraft(text);
    setIsEntering(true);
    setErrorMessage(null);
    setNotice(null);
  };
  const handleAdd = async (newItems: NewListItem[]): Promise<void> => {
    inputRef.current?.focus();
    if (
      pastedItems.length === 0 &&
      newItems.some(({text}) => text.length > MAX_ITEM_TEXT_LENGTH)
    ) {
      setErrorMessage(
        `An item can have up to ${MAX_ITEM_TEXT_LENGTH} characters. Shorten it, or separate items with commas.`,
      );
      return;
    }
    handleChange('');
    try {
      const {additions, undo} = await addItems(
        list.id,
        newItems.map(item => ({...item, retailerId})),
      );
      const message = describeAdditions(additions);
      onItemsAdded(additions.map(({item}) => item.id));
      AccessibilityInfo.announceForAccessibility(message);
      const isShownAsNewRow =
        additions.length === 1 &&
        additions[0]?.outcome === 'added' &&
        list.items.length <= MAX_SCROLLED_CELL_COUNT;
      if (!isShownAsNewRow) {
        setNotice({message, undo});
      }
    } catch (error) {
      setDraft(typedText => [draft, typedText].filter(Boolean).join(', '));
      setErrorMessage(describeError(error));
    }
  };
  const handleSubmit = (): void => {
    const newItems = parseItemEntry(draft);
    if (newItems.length > 0 && countLines(draft) > 1) {
      setPastedItems(newItems);
    } else if (newItems.length > 0) {
      void handleAdd(newItems);
    } else if (draft.trim()) {
      setErrorMessage('Enter a name for the item');
    } else {
      Keyboard.dismiss();
    }
  };
  const handleUndo = useAction(() => {
    setNotice(null);
    return notice?.undo();
  });

  return (
    <View style={styles.bar}>
      {notice && (
        <View style={styles.section}>
          <Notice
            tone="success"
            message={notice.message}
            action={{label: 'Undo', onPress: handleUndo}}
          />
        </View>
      )}
      {isEntering && (
        <ItemSuggestions
          draft={draft}
          items={list.items}
          onSelect={handleAdd}
        />
      )}
      <View style={styles.section}>
        <InlineField
          ref={inputRef}
          label="Add items"
          icon="add"
          errorMessage={errorMessage}
          value={draft}
          autoFocus={list.items.length === 0}
          // A single-line field would turn the line breaks of a pasted list into spaces.
          multiline
          submitBehavior="submit"
          enterKeyHint="done"
          onFocus={() => setIsEntering(true)}
          onChangeText={handleChange}
          numberOfLines={Platform.select({web: 1})}
          onSubmitEditing={handleSubmit}>
          {draft === '' ? (
            <IconButton
              icon="qr-code-scanner"
              label="Scan a barcode"
              color="link"
              onPress={() =>
                navigation.navigate('AisleScan', {listId: list.id})
              }
            />
          ) : (
            <IconButton
              icon="arrow-upward"
              label="Add"
              color="onFill"
              style={styles.addButton}
              onPress={handleSubmit}
            />
          )}
        </InlineField>
      </View>
      {pastedItems.length > 0 && (
        <PastePreviewSheet
          items={pastedItems}
          onAdd={handleAdd}
          onClose={() => setPastedItems([])}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {
    paddingVertical: 4,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  section: {paddingHorizontal: 10, paddingVertical: 4},
  addButton: {alignSelf: 'stretch', backgroundColor: colors.primaryFill},
}));
