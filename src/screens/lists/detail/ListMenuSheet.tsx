import {formatCount, type ShoppingList} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import MenuRow from '../../../components/MenuRow';
import type {SwipeAction} from '../../../components/SwipeableRow';
import {useDialogs} from '../../../context/DialogContext';
import {useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';

interface ListMenuSheetProps {
  list: ShoppingList;
  removalAction: SwipeAction;
  onRename(): void;
  onClose(): void;
}

export default function ListMenuSheet({
  list,
  removalAction,
  onRename,
  onClose,
}: ListMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  const {clipboard} = useDevice();
  const {showToast} = useDialogs();
  const uncheckedItems = list.items.filter(item => !item.checked);

  const handleCopy = useAction(async () => {
    await clipboard.copyText(
      uncheckedItems
        .map(({text, quantity}) =>
          quantity > 1 ? `${text} ×${quantity}` : text,
        )
        .join('\n'),
    );
    showToast(`Copied ${formatCount(uncheckedItems.length, 'item')}`);
  });

  const actions: (SwipeAction | false)[] = [
    list.members.length > 0 && {
      label: 'Members',
      icon: 'group',
      onPress: () => navigation.navigate('ListMembers', {listId: list.id}),
    },
    {label: 'Rename list', icon: 'edit', onPress: onRename},
    uncheckedItems.length > 0 && {
      label: 'Copy as text',
      icon: 'content-copy',
      onPress: handleCopy,
    },
    removalAction,
  ];
  return (
    <BottomSheet title="List options" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {actions.map(
          action =>
            action && (
              <MenuRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                color={action.isDestructive ? 'error' : undefined}
                trailingElement={null}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({content: {paddingVertical: 8}});
