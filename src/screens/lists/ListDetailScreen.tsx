import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Screen from '../../components/Screen';
import {useAppStore} from '../../context/RuntimeContext';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import type {StackScreenProps} from '../../navigation/types';
import ItemEntryBar from './detail/ItemEntryBar';
import ItemList from './detail/ItemList';
import ListMenuSheet from './detail/ListMenuSheet';
import {useListHeader} from './detail/useListHeader';
import {useTemporaryValue} from './detail/useTemporaryValue';
import ListFormDialog from './ListFormDialog';
import ListSyncStatus from './ListSyncStatus';
import MissingList, {useReturnToLists} from './MissingList';
import {useList} from './useList';
import {useListRemoval} from './useListRemoval';

const HIGHLIGHT_DURATION_MS = 2000;

export default function ListDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ListDetail'>): ReactElement {
  const {listId} = route.params;
  const list = useList(listId);
  const isFocused = useIsFocused();
  const pollErrorCode = useAppStore('lists', state => state.pollErrorCode);
  const getRemovalAction = useListRemoval(useReturnToLists());
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);
  const [addedItemIds, setAddedItemIds] = useTemporaryValue<string[]>(
    HIGHLIGHT_DURATION_MS,
  );

  const handleShare = useSignedInAction('share this list', () =>
    navigation.navigate('ListInvite', {listId}),
  );
  const handleOverlayClose = (): void => setOverlay(null);

  useListHeader(list?.name, handleShare, () => setOverlay('menu'));

  if (!list) {
    return (
      <Screen>
        <MissingList />
      </Screen>
    );
  }
  return (
    <Screen>
      <ListSyncStatus errorCode={pollErrorCode} />
      <ItemList isFocused={isFocused} list={list} addedItemIds={addedItemIds} />
      <ItemEntryBar list={list} onItemsAdded={setAddedItemIds} />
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
