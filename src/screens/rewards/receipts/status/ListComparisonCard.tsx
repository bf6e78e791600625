import {
  compareReceiptWithList,
  formatCount,
  type ListItem,
  type Receipt,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../../components/AppButton';
import AppIcon from '../../../../components/AppIcon';
import AppText from '../../../../components/AppText';
import ChoiceChip from '../../../../components/ChoiceChip';
import {layoutStyles} from '../../../../components/layoutStyles';
import {useUndoToast} from '../../../../components/lists/useUndoToast';
import Row from '../../../../components/Row';
import StatusLabel from '../../../../components/StatusLabel';
import type {StatusAppearance} from '../../../../components/tones';
import {useAppStore, useServices} from '../../../../context/RuntimeContext';
import {useAction} from '../../../../hooks/useAction';

const COLLAPSED_ITEM_COUNT = 8;

function ItemGroup({
  items,
  ...appearance
}: StatusAppearance & {items: ListItem[]}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded
    ? items
    : items.slice(0, COLLAPSED_ITEM_COUNT);
  return items.length === 0 ? null : (
    <View role="group" aria-label={appearance.title} style={styles.group}>
      <StatusLabel {...appearance} />
      <View role="list" style={styles.items}>
        {visibleItems.map(({id, text}) => (
          <Row key={id} role="listitem">
            <AppIcon name="fiber-manual-record" size={8} />
            <AppText variant="large" style={layoutStyles.fill}>
              {text}
            </AppText>
          </Row>
        ))}
      </View>
      {visibleItems.length < items.length && (
        <AppButton
          type="clear"
          title={`Show all ${items.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

/** Compares a receipt with the lists that have any of its items, best match first. */
export default function ListComparisonCard({
  receipt: {lines},
}: {
  receipt: Receipt;
}): ReactElement | null {
  const showUndoToast = useUndoToast();
  const lists = useAppStore('lists', state => state.lists);
  const setItemsChecked = useAppStore('lists', state => state.setItemsChecked);
  const {getListIndex} = useServices().aisleScans;
  const [selectedListId, setSelectedListId] = useState<string | null>(null);
  const comparisons = useMemo(
    () =>
      lists
        .map(list => ({
          list,
          ...compareReceiptWithList(
            lines,
            list.items,
            getListIndex(list).matcher,
          ),
        }))
        .filter(({purchasedItems}) => purchasedItems.length > 0)
        .sort(
          (left, right) =>
            right.purchasedItems.length - left.purchasedItems.length,
        ),
    [getListIndex, lines, lists],
  );
  const handleCheck = useAction(async (listId: string, items: ListItem[]) =>
    showUndoToast(
      `Checked off ${formatCount(items.length, 'item')}`,
      await setItemsChecked(
        listId,
        items.map(({id}) => id),
        true,
      ),
    ),
  );

  const comparison =
    comparisons.find(({list}) => list.id === selectedListId) ?? comparisons[0];
  if (!comparison) {
    return null;
  }
  const {list, purchasedItems, missingItems} = comparison;
  const uncheckedItems = purchasedItems.filter(item => !item.checked);
  return (
    <Card>
      <View>
        <AppText variant="title" role="heading">
          Your list
        </AppText>
        <AppText color="secondaryText">
          Found {purchasedItems.length} of{' '}
          {formatCount(list.items.length, 'item')} from {list.name}
        </AppText>
      </View>
      {comparisons.length > 1 && (
        <Row
          isWrapping
          role="radiogroup"
          aria-label="List"
          style={styles.chips}>
          {comparisons.map(({list: {id, name}}) => (
            <ChoiceChip
              key={id}
              title={name}
              isSelected={id === list.id}
              onPress={() => setSelectedListId(id)}
            />
          ))}
        </Row>
      )}
      <ItemGroup
        title="Did you forget these?"
        tone="warning"
        items={missingItems}
      />
      {missingItems.length === 0 && (
        <StatusLabel title="Nothing forgotten" tone="success" />
      )}
      <ItemGroup
        title="Bought, not checked off"
        tone="info"
        icon="receipt-long"
        items={uncheckedItems}
      />
      {uncheckedItems.length > 0 && (
        <AppButton
          icon="done-all"
          title={`Check off ${formatCount(uncheckedItems.length, 'item')}`}
          onPress={() => handleCheck(list.id, uncheckedItems)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6},
  items: {gap: 6, paddingLeft: 4},
  chips: {rowGap: 0},
});
