import {makeStyles} from '@rneui/themed';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useToastClearance} from './useToastClearance';

const TOAST_GAP = 10;

/** Pins a screen's main action below its scrolling content, and keeps toasts above it. */
export default function ScreenFooter({
  children,
}: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(0);
  useToastClearance(height + TOAST_GAP);
  return (
    <View
      style={useStyles().footer}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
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
