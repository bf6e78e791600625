import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';

const CORNER_BORDER_WIDTH = 4;
const CORNER_RADIUS = 8;
const CORNER_OFFSET = -3;

/** Dims the camera picture around a clear window, with `hint` above it and the children below, or beside it if `isCompact`. */
export default function Viewfinder({
  hint,
  isCompact,
  children,
}: PropsWithChildren<{hint: string; isCompact?: boolean}>): ReactElement {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View
        style={[styles.mask, styles.header, isCompact && styles.compactHeader]}>
        <AppText color="onFill" isCentered style={styles.hint}>
          {hint}
        </AppText>
      </View>
      <View style={styles.windowRow}>
        <View style={[styles.mask, styles.side]} />
        <View style={[styles.window, isCompact && styles.compactWindow]}>
          {Object.entries(cornerStyles).map(([name, cornerStyle]) => (
            <View key={name} style={[styles.corner, cornerStyle]} />
          ))}
        </View>
        <View style={[styles.mask, styles.side]}>{isCompact && children}</View>
      </View>
      <View style={[styles.mask, styles.footer]}>{!isCompact && children}</View>
    </View>
  );
}

const TOP_EDGE = {top: CORNER_OFFSET, borderTopWidth: CORNER_BORDER_WIDTH};
const BOTTOM_EDGE = {
  bottom: CORNER_OFFSET,
  borderBottomWidth: CORNER_BORDER_WIDTH,
};
const LEFT_EDGE = {left: CORNER_OFFSET, borderLeftWidth: CORNER_BORDER_WIDTH};
const RIGHT_EDGE = {
  right: CORNER_OFFSET,
  borderRightWidth: CORNER_BORDER_WIDTH,
};

const cornerStyles = StyleSheet.create({
  topLeft: {...TOP_EDGE, ...LEFT_EDGE, borderTopLeftRadius: CORNER_RADIUS},
  topRight: {...TOP_EDGE, ...RIGHT_EDGE, borderTopRightRadius: CORNER_RADIUS},
  bottomLeft: {
    ...BOTTOM_EDGE,
    ...LEFT_EDGE,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  bottomRight: {
    ...BOTTOM_EDGE,
    ...RIGHT_EDGE,
    borderBottomRightRadius: CORNER_RADIUS,
  },
});

const useStyles = makeStyles(({colors}) => ({
  mask: {flexGrow: 1, backgroundColor: colors.scrim},
  header: {alignItems: 'center', justifyContent: 'flex-end', padding: 12},
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  windowRow: {flexDirection: 'row', flexBasis: 250, flexShrink: 1, zIndex: 1},
  window: {width: '74%', maxWidth: 320, zIndex: 1},
  compactHeader: {padding: 6},
  compactWindow: {width: '62%'},
  side: {flexBasis: 0, justifyContent: 'flex-end'},
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderColor: colors.onFill,
  },
  footer: {
    justifyContent: 'space-between',
    gap: 10,
    padding: 10,
    paddingTop: 16,
  },
}));
