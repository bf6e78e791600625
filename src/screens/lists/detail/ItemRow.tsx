import {formatCents, getItemAisle} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import FoodPicture from '../../../components/pictures/FoodPicture';
import Row from '../../../components/Row';
import SwipeableRow, {
  createAccessibilityActions,
  SwipeableTouchable,
  type SwipeAction,
} from '../../../components/SwipeableRow';
import ItemCaptions, {type ItemCaptionsProps} from './ItemCaptions';
import type {ItemCommands} from './useItemCommands';

export interface ItemRowProps extends ItemCaptionsProps {
  commands: ItemCommands;
  isMovable: boolean;
  isHighlighted: boolean;
  onDragStart(): void;
  onDragEnd(): void;
}

function ItemRow({
  item,
  commands,
  isMovable,
  isHighlighted,
  onDragStart,
  onDragEnd,
  ...captionProps
}: ItemRowProps): ReactElement {
  const styles = useStyles();
  const swipeActions: SwipeAction[] = [
    {label: 'Edit', icon: 'edit', onPress: () => commands.editItem(item)},
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => commands.deleteItem(item),
    },
  ];
  const moveActions = [
    {label: 'Move up', onPress: () => commands.shiftItem(item, -1)},
    {label: 'Move down', onPress: () => commands.shiftItem(item, 1)},
  ];

  return (
    <SwipeableRow actions={swipeActions}>
      <View style={styles.surface}>
        <Row
          gap={0}
          style={[styles.row, isHighlighted && styles.highlightedRow]}>
          <SwipeableTouchable
            role="checkbox"
            aria-checked={item.checked}
            {...createAccessibilityActions([
              ...swipeActions,
              ...(isMovable ? moveActions : []),
            ])}
            style={[styles.checkbox, !isMovable && styles.lastControl]}
            onPress={event =>
              commands.toggleItem(item, event?.nativeEvent.pageY)
            }
            onLongPress={() => commands.editItem(item)}>
            <AppIcon
              name={item.checked ? 'check-circle' : 'radio-button-unchecked'}
              color={item.checked ? 'success' : 'secondaryText'}
            />
            <View style={item.checked && styles.checkedPicture}>
              <FoodPicture
                text={item.text}
                aisleId={getItemAisle(item).id}
                size={36}
              />
            </View>
            <View style={layoutStyles.fill}>
              <Row isWrapping style={styles.titleRow}>
                <AppText
                  variant="large"
                  color={item.checked ? 'secondaryText' : 'text'}
                  style={[
                    layoutStyles.shrink,
                    item.checked && styles.checkedText,
                  ]}>
                  {item.text}
                  {item.quantity > 1 && (
                    <AppText
                      variant="title"
                      color={item.checked ? 'secondaryText' : 'link'}>
                      {` ×${item.quantity}`}
                    </AppText>
                  )}
                </AppText>
                {item.priceCents !== null && (
                  <AppText color="secondaryText">
                    {formatCents(item.priceCents)}
                    {item.quantity > 1 && ' each'}
                  </AppText>
                )}
              </Row>
              <ItemCaptions item={item} {...captionProps} />
            </View>
          </SwipeableTouchable>
          {isMovable && (
            // Screen readers and keyboards reorder with Move up and Move down.
            <IconButton
              icon="drag-indicator"
              label={`Drag ${item.text}`}
              aria-hidden
              tabIndex={-1}
              onPressIn={onDragStart}
              // The list takes over the gesture after this event, and only then ignores onDragEnd.
              onPressOut={() => setTimeout(onDragEnd)}
            />
          )}
        </Row>
      </View>
    </SwipeableRow>
  );
}

export default memo(ItemRow);

const useStyles = makeStyles(({colors}) => ({
  surface: {backgroundColor: colors.card},
  row: {alignItems: 'stretch'},
  highlightedRow: {backgroundColor: colors.selected},
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingLeft: 12,
    paddingVertical: 8,
  },
  checkedPicture: {opacity: 0.5},
  checkedText: {textDecorationLine: 'line-through'},
  lastControl: {paddingRight: 12},
  titleRow: {justifyContent: 'space-between', rowGap: 0},
}));
