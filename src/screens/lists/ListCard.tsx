import {formatCount, type ShoppingList} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import {describeItemCounts} from '../../components/lists/listTexts';
import {LIST_TYPE_APPEARANCES} from '../../components/lists/listTypes';
import Row from '../../components/Row';
import SwipeableRow, {
  createAccessibilityActions,
  SwipeableTouchable,
  type SwipeAction,
} from '../../components/SwipeableRow';
import MemberAvatars from './MemberAvatars';

interface ListCardProps {
  list: ShoppingList;
  actions: SwipeAction[];
  onPress(): void;
}

export default function ListCard({
  list,
  actions,
  onPress,
}: ListCardProps): ReactElement {
  const styles = useStyles();
  const countText = describeItemCounts(list);
  const isShared = list.members.length > 1;
  const audienceText = isShared
    ? formatCount(list.members.length, 'member')
    : 'private';
  return (
    <View style={styles.card}>
      <SwipeableRow actions={actions}>
        <View style={styles.surface}>
          <SwipeableTouchable
            aria-label={`${list.name}, ${countText}, ${audienceText}`}
            {...createAccessibilityActions(actions)}
            style={styles.content}
            onPress={onPress}>
            <View style={styles.icon}>
              <AppIcon
                name={LIST_TYPE_APPEARANCES[list.type].icon}
                color="link"
              />
            </View>
            <View style={layoutStyles.fill}>
              <AppText variant="title">{list.name}</AppText>
              <Row isWrapping gap={0}>
                <AppText color="secondaryText" style={styles.count}>
                  {countText}
                </AppText>
                {isShared && <MemberAvatars members={list.members} />}
              </Row>
            </View>
            <AppIcon name="chevron-right" />
          </SwipeableTouchable>
        </View>
      </SwipeableRow>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  surface: {backgroundColor: colors.card},
  content: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 15},
  count: {flexGrow: 1, paddingRight: 8},
  icon: {padding: 10, borderRadius: 8, backgroundColor: colors.selected},
}));
