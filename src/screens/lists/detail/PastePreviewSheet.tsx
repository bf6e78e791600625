import {
  formatCount,
  MAX_ITEM_TEXT_LENGTH,
  type NewListItem,
} from '@cartpenny/domain';
import {xor} from 'es-toolkit/array/xor';
import {useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import AppButton from '../../../components/AppButton';
import BottomSheet from '../../../components/BottomSheet';
import ScreenFooter from '../../../components/ScreenFooter';
import CheckRow from '../CheckRow';

interface PastePreviewSheetProps {
  items: NewListItem[];
  onAdd(selectedItems: NewListItem[]): void;
  onClose(): void;
}

export default function PastePreviewSheet({
  items,
  onAdd,
  onClose,
}: PastePreviewSheetProps): ReactElement {
  // An overlong line is usually a recipe's instruction.
  const [selectedItems, setSelectedItems] = useState(() =>
    items.filter(({text}) => text.length <= MAX_ITEM_TEXT_LENGTH),
  );
  return (
    <BottomSheet title="Add these items?" onClose={onClose}>
      <FlatList
        data={items}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={({item}) => (
          <CheckRow
            item={item}
            isSelected={selectedItems.includes(item)}
            onPress={() => setSelectedItems(xor(selectedItems, [item]))}
          />
        )}
      />
      <ScreenFooter>
        <AppButton
          title={`Add ${formatCount(selectedItems.length, 'item')}`}
          isDisabled={selectedItems.length === 0}
          onPress={() =>
            onAdd(items.filter(item => selectedItems.includes(item)))
          }
        />
      </ScreenFooter>
    </BottomSheet>
  );
}
