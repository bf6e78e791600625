import {formatCount, type ShoppingList} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Touchable from '../../../components/Touchable';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import MemberAvatars from '../MemberAvatars';

export default function ListProgress({
  list: {id, items, members},
}: {
  list: ShoppingList;
}): ReactElement {
  const navigation = useNavigation();
  const isGrouped = useAppStore(
    'settings',
    state => state.isListGroupedByAisle,
  );
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const handleGroupingToggle = useAction(() =>
    updateSettings({isListGroupedByAisle: !isGrouped}),
  );
  const checkedCount = items.filter(item => item.checked).length;

  return (
    <RowGroup>
      <Row style={styles.row}>
        <View style={styles.progress}>
          <AppText variant="label">
            {checkedCount === items.length
              ? 'All done'
              : `${items.length - checkedCount} of ${items.length} left`}
          </AppText>
          <ProgressBar
            label="Items checked"
            fraction={checkedCount / items.length}
          />
        </View>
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
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: 15, paddingRight: 10, paddingVertical: 6},
  progress: {flex: 1, gap: 4, paddingBottom: 4},
  members: {justifyContent: 'center'},
});
