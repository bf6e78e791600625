import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import Touchable from '../../components/Touchable';

/** A list card whose children form one row. */
export default function CardRow({
  onPress,
  children,
}: PropsWithChildren<{onPress?(): void}>): ReactElement {
  const {card} = useStyles();
  return onPress ? (
    <Touchable style={card} onPress={() => onPress()}>
      {children}
    </Touchable>
  ) : (
    <View style={card}>{children}</View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
