import {
  formatCount,
  getAllergenLabel,
  type ShoppingList,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ChoiceChip from '../../../components/ChoiceChip';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import StatusLabel from '../../../components/StatusLabel';
import Touchable from '../../../components/Touchable';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import ItemProgress from '../ItemProgress';
import MemberAvatars from '../MemberAvatars';

export default function ListProgress({
  list: {id, items, members, allergenIds},
  children,
}: PropsWithChildren<{list: ShoppingList}>): ReactElement {
  const navigation = useNavigation();
  const isGrouped = useAppStore(
    'settings',
    state => state.isListGroupedByAisle,
  );
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const handleGroupingToggle = useAction(() =>
    updateSettings({isListGroupedByAisle: !isGrouped}),
  );

  return (
    <RowGroup>
      <Row isWrapping style={styles.row}>
        <ItemProgress items={items} />
        {members.length > 1 && (
          <Touchable
            aria-label={formatCount(members.length, 'member')}
            style={styles.members}
            onPress={() => navigation.navigate('ListMembers', {listId: id})}>
            <MemberAvatars members={members} />
          </Touchable>
        )}
        <ChoiceChip
          role="checkbox"
          title="By aisle"
          isSelected={isGrouped}
          onPress={handleGroupingToggle}
        />
        {allergenIds.length > 0 && (
          <Row style={styles.allergens}>
            <StatusLabel
              tone="neutral"
              icon="no-food"
              title={`Avoiding ${allergenIds.map(getAllergenLabel).join(', ').toLowerCase()}`}
            />
          </Row>
        )}
      </Row>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: 15, paddingRight: 10, paddingVertical: 6, rowGap: 0},
  allergens: {width: '100%', paddingBottom: 4},
  members: {justifyContent: 'center'},
});
