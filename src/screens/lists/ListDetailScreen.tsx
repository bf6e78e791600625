import type {ShoppingList} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Screen from '../../components/Screen';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import type {StackScreenProps} from '../../navigation/types';
import ItemEntryBar from './detail/ItemEntryBar';
import ItemList from './detail/ItemList';
import RetailerChips from './detail/RetailerChips';
import {useListHeader} from './detail/useListHeader';
import {useTemporaryValue} from './detail/useTemporaryValue';
import ListFormDialog from './ListFormDialog';
import ListSyncStatus from './ListSyncStatus';
import ListMenuSheet from './menu/ListMenuSheet';
import MissingList, {useReturnToLists} from './MissingList';
import {useList} from './useList';
import {useListRemoval} from './useListRemoval';
import {useRetailerFilter} from './useRetailerFilter';

const HIGHLIGHT_DURATION_MS = 2000;

function ListContent({list}: {list: ShoppingList}): ReactElement {
  const isFocused = useIsFocused();
  const filter = useRetailerFilter(list);
  const filterByRetailer = useAction(
    useAppStore('trip', state => state.filterByRetailer),
  );
  const [addedItemIds, setAddedItemIds] = useTemporaryValue<string[]>(
    HIGHLIGHT_DURATION_MS,
  );
  useKeepAwake(list.items.some(item => !item.checked) ? list.items : null);
  return (
    <>
      <RetailerChips
        retailers={filter.retailers}
        selectedId={filter.retailerId}
        onSelect={retailerId => filterByRetailer(list.id, retailerId)}
      />
      <ItemList
        isFocused={isFocused}
        list={list}
        filter={filter}
        addedItemIds={addedItemIds}
      />
      <ItemEntryBar
        list={list}
        retailerId={filter.retailerId}
        onItemsAdded={setAddedItemIds}
      />
    </>
  );
}

export default function ListDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ListDetail'>): ReactElement {
  const {listId} = route.params;
  const list = useList(listId);
  const pollErrorCode = useAppStore('lists', state => state.pollErrorCode);
  const getRemovalAction = useListRemoval(useReturnToLists());
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);

  const handleShare = useSignedInAction('share this list', () =>
    navigation.navigate('ListInvite', {listId}),
  );
  const handleOverlayClose = (): void => setOverlay(null);

  useListHeader(list?.name, handleShare, () => setOverlay('menu'));

  if (!list) {
    return (
      <Screen>
        <MissingList listId={listId} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ListSyncStatus listId={listId} errorCode={pollErrorCode} />
      <ListContent list={list} />
      {overlay === 'menu' && (
        <ListMenuSheet
          list={list}
          removalAction={getRemovalAction(list)}
          onRename={() => setOverlay('rename')}
          onClose={handleOverlayClose}
        />
      )}
      {overlay === 'rename' && (
        <ListFormDialog list={list} onClose={handleOverlayClose} />
      )}
    </Screen>
  );
}
