import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

/** The kit's Avatar is not used, because its letter outgrows the circle with large text. */
export default function InitialAvatar({
  name,
  size = 32,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  const [initial = '?'] = name.trim().toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, {fontSize: size / 2}]}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
  initial: {color: colors.onFill},
}));
