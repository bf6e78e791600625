import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAction} from '../../../hooks/useAction';
import ItemRow, {type ItemRowProps} from './ItemRow';

interface ItemCellProps extends ItemRowProps {
  isFirst: boolean;
  isLast: boolean;
}

/** Takes every prop that depends on the item's index, so that ItemRow does not re-render when other items move. */
export default function ItemCell({
  isFirst,
  isLast,
  onDragStart,
  ...rowProps
}: ItemCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}>
      <ItemRow {...rowProps} onDragStart={useAction(onDragStart)} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  lastCell: {borderBottomLeftRadius: 10, borderBottomRightRadius: 10},
}));
