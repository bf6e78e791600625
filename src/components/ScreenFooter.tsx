import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

/** Pins a screen's main action below its scrolling content. */
export default function ScreenFooter({
  children,
}: PropsWithChildren): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = makeStyles(({colors}) => ({
  footer: {
    padding: 10,
    gap: 8,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
