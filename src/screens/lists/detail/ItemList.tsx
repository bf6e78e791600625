import {
  formatCents,
  formatCount,
  type ListItem,
  type ShoppingList,
} from '@cartpenny/domain';
import {memo, useMemo, useState, type ReactElement} from 'react';
import DragList, {type DragListRenderItemInfo} from 'react-native-draglist';
import {layoutStyles} from '../../../components/layoutStyles';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import CheckoutCard from '../trip/CheckoutCard';
import {useLastPurchases} from '../trip/useLastPurchases';
import {useCurrentUserId} from '../useList';
import {useListOffers, type OfferMatch} from '../useListOffers';
import CheckedItemActions from './CheckedItemActions';
import ItemCell from './ItemCell';
import ItemFormDialog from './ItemFormDialog';
import ItemListHeader from './ItemListHeader';
import {
  buildListCells,
  findPreviousItemId,
  listMovableIds,
  type ListCell,
} from './listCells';
import SectionHeading from './SectionHeading';
import {useContentProps} from './useContentProps';
import {useItemCommands} from './useItemCommands';
import {useScrollToItem} from './useScrollToItem';

interface ItemListProps {
  list: ShoppingList;
  /** The items to highlight and scroll to. */
  addedItemIds: string[] | null;
  isFocused: boolean;
}

function describeCoupons(matches: OfferMatch[] = []): string | null {
  const [match] = matches;
  if (!match) {
    return null;
  }
  return matches.length === 1
    ? `${formatCents(match.amountCents)} coupon`
    : formatCount(matches.length, 'coupon');
}

function findEditorName(
  {members}: ShoppingList,
  {updatedBy}: ListItem,
  currentUserId: string,
): string | null {
  if (members.length < 2) {
    return null;
  }
  return updatedBy === currentUserId
    ? 'you'
    : (members.find(({userId}) => userId === updatedBy)?.displayName ?? null);
}

function ItemList({list, addedItemIds}: ItemListProps): ReactElement {
  const currentUserId = useCurrentUserId();
  const isGrouped = useAppStore(
    'settings',
    state => state.isListGroupedByAisle,
  );
  const moveItem = useAppStore('lists', state => state.moveItem);
  const offers = useListOffers(list.items);
  const purchasesByItemId = useLastPurchases(list);
  const [editedItem, setEditedItem] = useState<ListItem | null>(null);

  // New data cancels a drag, so other members' changes wait until the drop.
  const [cellsAtDragStart, setCellsAtDragStart] = useState<ListCell[] | null>(
    null,
  );
  const currentCells = useMemo(
    () => buildListCells(list.items, isGrouped),
    [isGrouped, list.items],
  );
  const cells = cellsAtDragStart ?? currentCells;
  const commands = useItemCommands(list.id, cells, setEditedItem);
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
        couponText={describeCoupons(offers.matchesByItemId.get(cell.key))}
        lastPurchase={purchasesByItemId.get(cell.key)}
        editorName={findEditorName(list, cell.item, currentUserId)}
        commands={commands}
        onDragStart={onDragStart}
        onDragEnd={onDragEnd}
      />
    ) : cell.kind === 'checkout' ? (
      <CheckoutCard list={list} matches={offers.matches} />
    ) : (
      <SectionHeading title={cell.title}>
        {cell.kind === 'checkedHeading' && <CheckedItemActions list={list} />}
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
        ListHeaderComponent={<ItemListHeader list={list} offers={offers} />}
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
