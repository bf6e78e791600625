import {useLayoutEffect, useState, type ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useAppStore} from '../../context/RuntimeContext';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import type {StackScreenProps} from '../../navigation/types';
import ItemEntryBar from './detail/ItemEntryBar';
import ItemList from './detail/ItemList';
import ListMenuSheet from './detail/ListMenuSheet';
import {useTemporaryValue} from './detail/useTemporaryValue';
import ListFormDialog from './ListFormDialog';
import ListSyncStatus from './ListSyncStatus';
import MissingList, {useReturnToLists} from './MissingList';
import {useList} from './useList';
import {useListRemoval} from './useListRemoval';

const HIGHLIGHT_DURATION_MS = 2000;

function createHeaderButtons(
  onShare: () => void,
  onOpenMenu: () => void,
): () => ReactElement {
  return () => (
    <Row gap={0}>
      <IconButton
        icon="person-add"
        label="Share"
        color="onFill"
        onPress={() => onShare()}
      />
      <IconButton
        icon="more-vert"
        label="List options"
        color="onFill"
        onPress={onOpenMenu}
      />
    </Row>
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
  const [addedItemIds, setAddedItemIds] = useTemporaryValue<string[]>(
    HIGHLIGHT_DURATION_MS,
  );

  const handleShare = useSignedInAction('share this list', () =>
    navigation.navigate('ListInvite', {listId}),
  );
  const handleOverlayClose = (): void => setOverlay(null);

  const listName = list?.name;
  useLayoutEffect(() => {
    navigation.setOptions({
      title: listName ?? 'List',
      headerRight:
        listName === undefined
          ? undefined
          : createHeaderButtons(handleShare, () => setOverlay('menu')),
    });
  }, [handleShare, listName, navigation]);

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
      <ItemList list={list} addedItemIds={addedItemIds} />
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
