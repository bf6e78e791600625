import {
  DAY_MS,
  formatCents,
  formatCount,
  isTripItem,
  listOrderedAisles,
  type ListItem,
  type ShoppingList,
} from '@cartpenny/domain';
import {partition} from 'es-toolkit/array/partition';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import DragList, {type DragListRenderItemInfo} from 'react-native-draglist';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import {useListAllergenIds} from '../../../components/lists/useListAllergenIds';
import {describeItemPrice} from '../../../components/prices/priceTexts';
import StateView from '../../../components/StateView';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import ItemFormDialog from '../itemForm/ItemFormDialog';
import type {OfferMatch} from '../listMatches';
import BuyAgainCard from '../planning/BuyAgainCard';
import {useBuyAgain} from '../planning/useBuyAgain';
import {useListPlan} from '../planning/useListPlan';
import CheckoutCard from '../trip/CheckoutCard';
import {useCurrentUserId} from '../useList';
import {useListOffers} from '../useListOffers';
import {useTripRetailer, type RetailerFilter} from '../useRetailerFilter';
import CheckedItemActions from './CheckedItemActions';
import ItemCell from './ItemCell';
import ItemListHeader from './ItemListHeader';
import {
  buildListCells,
  findPreviousItemId,
  listMovableIds,
  type ListCell,
} from './listCells';
import SectionHeading from './SectionHeading';
import {useContentProps} from './useContentProps';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useItemCommands} from './useItemCommands';
import {useScrollToItem} from './useScrollToItem';

interface ItemListProps {
  list: ShoppingList;
  filter: RetailerFilter;
  /** The items to highlight and scroll to. */
  addedItemIds: string[] | null;
  isFocused: boolean;
}

function describeCoupons(matches: OfferMatch[] = []): string | null {
  const [match] = matches;
  if (!match) {
    return null;
  }
  if (matches.length > 1) {
    return formatCount(matches.length, 'coupon');
  }
  const {minQuantity} = match.offer;
  return `${formatCents(match.amountCents)} coupon${minQuantity > 1 ? ` on ${minQuantity}` : ''}`;
}

/** Names another member who changed the item during the last day. */
function findEditorName(
  {members}: ShoppingList,
  {updatedBy, updatedAt}: ListItem,
  currentUserId: string,
  now: Date,
): string | undefined {
  return updatedBy !== currentUserId &&
    now.getTime() - Date.parse(updatedAt) < DAY_MS
    ? members.find(({userId}) => userId === updatedBy)?.displayName
    : undefined;
}

function ItemList({list, filter, addedItemIds}: ItemListProps): ReactElement {
  const {filteredList} = filter;
  const now = useDevice().clock.now();
  const currentUserId = useCurrentUserId();
  const allergenIds = useListAllergenIds(list.id);
  const tripRetailerId = useTripRetailer(list.id)?.id ?? null;
  const isGrouped = useAppStore(
    'settings',
    state => state.isListGroupedByAisle,
  );
  const region = useAppStore('session', state => state.region);
  const moveItem = useAppStore('lists', state => state.moveItem);
  const offers = useListOffers(filteredList);
  const [tripItems, pastItems] = partition(list.items, item =>
    isTripItem(item, now),
  );
  const plan = useListPlan(list.id, tripItems, pastItems);
  const acceptPress = useDoubleTapGuard();
  const buyAgain = useBuyAgain(list, tripItems, pastItems);
  const buyAgainCard = <BuyAgainCard {...buyAgain} acceptPress={acceptPress} />;
  const [editedItem, setEditedItem] = useState<ListItem | null>(null);

  // New data cancels a drag, so other members' changes wait until the drop.
  const [cellsAtDragStart, setCellsAtDragStart] = useState<ListCell[] | null>(
    null,
  );
  const currentCells = useMemo(
    () =>
      buildListCells(
        filteredList.items,
        isGrouped ? listOrderedAisles(list.aisleOrders, tripRetailerId) : null,
      ),
    [filteredList.items, isGrouped, list.aisleOrders, tripRetailerId],
  );
  const cells = cellsAtDragStart ?? currentCells;
  const commands = useItemCommands(list.id, cells, setEditedItem, acceptPress);
  const scrollProps = useScrollToItem(cells, addedItemIds);
  const contentProps = useContentProps();

  const handleReorder = useAction((fromIndex: number, toIndex: number) => {
    const itemId = cells[fromIndex]!.key;
    return moveItem(
      list.id,
      itemId,
      findPreviousItemId(cells, itemId, toIndex),
    );
  });

  const findRetailerName = ({retailerId}: ListItem): string | undefined =>
    filter.retailerId
      ? undefined
      : filter.retailers.find(({id}) => id === retailerId)?.name;

  const renderCell = ({
    item: cell,
    isActive,
    onDragStart,
    onDragEnd,
  }: DragListRenderItemInfo<ListCell>): ReactElement =>
    cell.kind === 'item' ? (
      <ItemCell
        item={cell.item}
        isFirst={cell.isFirst}
        isLast={cell.isLast}
        isMovable={cell.isMovable}
        isHighlighted={isActive || Boolean(addedItemIds?.includes(cell.key))}
        couponText={describeCoupons(offers?.matchesByItemId.get(cell.key))}
        priceText={describeItemPrice(
          plan?.estimatesByItemId.get(cell.key),
          region,
        )}
        editorName={findEditorName(list, cell.item, currentUserId, now)}
        retailerName={findRetailerName(cell.item)}
        allergenIds={allergenIds}
        commands={commands}
        onDragStart={onDragStart}
        onDragEnd={onDragEnd}
      />
    ) : cell.kind === 'checkout' ? (
      <>
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          style={styles.hint}>
          Hold an item to edit its details.
        </AppText>
        {buyAgain.products.length > 0 && (
          <View style={styles.suggestions}>{buyAgainCard}</View>
        )}
        <CheckoutCard list={filteredList} matches={offers?.allMatches} />
      </>
    ) : (
      <SectionHeading
        title={cell.title}
        aisleId={cell.kind === 'aisleHeading' ? cell.key : undefined}>
        {cell.kind === 'checkedHeading' && (
          <CheckedItemActions list={filteredList} />
        )}
      </SectionHeading>
    );

  return (
    <>
      <DragList
        {...scrollProps}
        {...contentProps}
        data={cells}
        keyExtractor={({key}) => key}
        renderItem={renderCell}
        initialNumToRender={16}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        containerStyle={layoutStyles.fill}
        ListHeaderComponent={
          cells.length === 0 ? (
            buyAgainCard
          ) : (
            <ItemListHeader
              list={filteredList}
              tripItems={filteredList.items.filter(item =>
                isTripItem(item, now),
              )}
              offers={offers}
              plan={plan}
            />
          )
        }
        ListEmptyComponent={
          <StateView
            icon="playlist-add"
            title="What do you need?"
            message="Type, paste or dictate several at once, like “two avocados, eggs and milk”."
          />
        }
        onDragBegin={() => setCellsAtDragStart(cells)}
        onDragEnd={() => setCellsAtDragStart(null)}
        onReordered={handleReorder}
      />
      {editedItem && (
        <ItemFormDialog
          listId={list.id}
          item={editedItem}
          movableIds={listMovableIds(cells)}
          commands={commands}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}

// Behind the aisle scanner, rendering each edit would delay the scan's feedback.
export default memo(ItemList, (_previousProps, {isFocused}) => !isFocused);

const styles = StyleSheet.create({
  hint: {paddingTop: 8},
  suggestions: {marginTop: 10},
});
