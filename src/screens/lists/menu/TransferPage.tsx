import {formatCount, type ShoppingList} from '@cartpenny/domain';
import {xor} from 'es-toolkit/array/xor';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ChipScroller from '../../../components/ChipScroller';
import ChoiceChip from '../../../components/ChoiceChip';
import {layoutStyles} from '../../../components/layoutStyles';
import {useUndoToast} from '../../../components/lists/useUndoToast';
import Row from '../../../components/Row';
import ScreenFooter from '../../../components/ScreenFooter';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import CheckRow from '../CheckRow';
import {useRetailerFilter} from '../useRetailerFilter';

export default function TransferPage({
  list,
  onClose,
}: {
  list: ShoppingList;
  onClose(): void;
}): ReactElement {
  const showUndoToast = useUndoToast();
  const transferItems = useAppStore('lists', state => state.transferItems);
  const otherLists = useAppStore('lists', state => state.lists).filter(
    ({id}) => id !== list.id,
  );
  const {items} = useRetailerFilter(list).filteredList;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [targetListId, setTargetListId] = useState<string | null>(null);
  const targetList =
    otherLists.find(({id}) => id === targetListId) ?? otherLists[0];
  const hasSelection = selectedIds.length > 0;

  const [handleTransfer] = useExclusiveAction(
    async ({id, name}: ShoppingList, mode: 'move' | 'copy') => {
      const edit = await transferItems(list.id, selectedIds, id, mode);
      onClose();
      showUndoToast(
        `${mode === 'move' ? 'Moved' : 'Copied'} ${formatCount(selectedIds.length, 'item')} to ${name}`,
        edit,
      );
    },
  );

  if (!targetList) {
    return (
      <AppText color="secondaryText" isCentered style={styles.message}>
        This is your only list. Create another one in Lists, then move or copy
        items to it.
      </AppText>
    );
  }
  return (
    <>
      <FlatList
        data={items}
        initialNumToRender={16}
        ListHeaderComponent={
          <AppButton
            type="clear"
            title={hasSelection ? 'Select none' : 'Select all'}
            style={styles.selectButton}
            onPress={() =>
              setSelectedIds(hasSelection ? [] : items.map(({id}) => id))
            }
          />
        }
        renderItem={({item}) => (
          <CheckRow
            item={item}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => setSelectedIds(xor(selectedIds, [item.id]))}
          />
        )}
      />
      <ScreenFooter>
        <Row gap={0} role="radiogroup" aria-label="To list">
          <AppText variant="label">To</AppText>
          <View style={layoutStyles.fill}>
            <ChipScroller>
              {otherLists.map(({id, name}) => (
                <ChoiceChip
                  key={id}
                  title={name}
                  isSelected={id === targetList.id}
                  onPress={() => setTargetListId(id)}
                />
              ))}
            </ChipScroller>
          </View>
        </Row>
        <Row>
          <AppButton
            type="outline"
            title="Copy"
            isDisabled={!hasSelection}
            style={layoutStyles.fill}
            onPress={() => handleTransfer(targetList, 'copy')}
          />
          <AppButton
            title="Move"
            isDisabled={!hasSelection}
            style={layoutStyles.fill}
            onPress={() => handleTransfer(targetList, 'move')}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  message: {padding: 24},
  selectButton: {alignSelf: 'flex-start'},
});
