import {getAllergenLabel, type ShoppingList} from '@cartpenny/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Divider} from '@rneui/themed';
import {compact} from 'es-toolkit/array/compact';
import {Fragment, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {formatListText} from '../../../components/lists/listTexts';
import MenuRow from '../../../components/MenuRow';
import type {SwipeAction} from '../../../components/SwipeableRow';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useRetailerFilter} from '../useRetailerFilter';

export const PAGE_TITLES = {
  menu: 'List options',
  allergens: 'Allergens to avoid',
  aisles: 'Reorder aisles',
  transfer: 'Move or copy items',
};
export type PageName = keyof typeof PAGE_TITLES;

type MenuAction = SwipeAction & {
  subtitle?: string;
  /** True if the sheet must outlast the press. */
  keepsSheetOpen?: boolean;
};

interface MenuPageProps {
  list: ShoppingList;
  removalAction: SwipeAction;
  onRename(): void;
  onOpenPage(pageName: PageName): void;
  onClose(): void;
}

function useHouseholdActions(list: ShoppingList): MenuAction[] {
  const {id: listId, members, isMuted} = list;
  const navigation = useNavigation();
  const {showToast} = useDialogs();
  const {retailerId} = useRetailerFilter(list);
  const announceTrip = useAppStore('lists', state => state.announceTrip);
  const setListMuted = useAppStore('lists', state => state.setListMuted);
  return compact<MenuAction | false>([
    members.length > 1 && {
      label: "I'm going shopping",
      subtitle: 'Ask the others for last-minute items',
      icon: 'campaign',
      async onPress() {
        await announceTrip(listId, retailerId);
        showToast("Told the others that you're going shopping");
      },
    },
    members.length > 1 && {
      label: isMuted ? 'Unmute notifications' : 'Mute notifications',
      icon: isMuted ? 'notifications-active' : 'notifications-off',
      async onPress() {
        await setListMuted(listId, !isMuted);
        showToast(`${isMuted ? 'Unmuted' : 'Muted'} ${list.name}`);
      },
    },
    members.length > 0 && {
      label: 'Members',
      icon: 'group',
      onPress: () => navigation.navigate('ListMembers', {listId}),
    },
  ]);
}

function useCopyActions(list: ShoppingList): MenuAction[] {
  const navigation = useNavigation();
  const {share} = useDevice();
  const {showToast} = useDialogs();
  const {filteredList} = useRetailerFilter(list);
  const retailersById = useAppStore('offers', state => state.retailersById);
  const duplicateList = useAppStore('lists', state => state.duplicateList);
  return compact<MenuAction | false>([
    filteredList.items.some(item => !item.checked) && {
      label: 'Share as text',
      icon: 'share',
      // On iOS, closing the sheet would also dismiss the share sheet that it presents.
      keepsSheetOpen: true,
      onPress: () =>
        share.shareText(
          formatListText(filteredList, id => retailersById[id]?.name),
        ),
    },
    {
      label: 'Duplicate list',
      icon: 'content-copy',
      async onPress() {
        const listId = await duplicateList(list.id);
        navigation.dispatch(StackActions.replace('ListDetail', {listId}));
        showToast(`This is your copy of ${list.name}`);
      },
    },
  ]);
}

export default function MenuPage({
  list,
  removalAction,
  onRename,
  onOpenPage,
  onClose,
}: MenuPageProps): ReactElement {
  const [runAction] = useExclusiveAction((action: MenuAction) => {
    if (!action.keepsSheetOpen) {
      onClose();
    }
    return action.onPress();
  });
  const createPageAction = (
    pageName: PageName,
    icon: MenuAction['icon'],
  ): MenuAction => ({
    label: PAGE_TITLES[pageName],
    icon,
    keepsSheetOpen: true,
    onPress: () => onOpenPage(pageName),
  });
  const actionGroups: MenuAction[][] = [
    [
      ...useHouseholdActions(list),
      {
        ...createPageAction('allergens', 'no-food'),
        subtitle:
          list.allergenIds.map(getAllergenLabel).join(', ') || undefined,
      },
    ],
    [
      createPageAction('aisles', 'swap-vert'),
      ...(list.items.length > 0
        ? [createPageAction('transfer', 'drive-file-move')]
        : []),
      ...useCopyActions(list),
    ],
    [{label: 'Rename list', icon: 'edit', onPress: onRename}, removalAction],
  ];
  return (
    <ScrollView>
      {actionGroups.map((actions, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && <Divider />}
          {actions.map(action => (
            <MenuRow
              key={action.label}
              title={action.label}
              subtitle={action.subtitle}
              icon={action.icon}
              color={action.isDestructive ? 'error' : undefined}
              trailingElement={null}
              onPress={() => runAction(action)}
            />
          ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}
