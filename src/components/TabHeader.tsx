import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_HEADER_TEXT_SCALE} from '../context/theme';
import AppText from './AppText';
import Row from './Row';

/** The title strip of a tab. Its children are action pills. */
export default function TabHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.strip, {paddingTop: useSafeAreaInsets().top}]}>
      <Row isWrapping style={styles.content}>
        <AppText
          variant="heading"
          color="link"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        <Row isWrapping style={styles.actions}>
          {children}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: {
    minHeight: 52,
    paddingLeft: 15,
    paddingRight: 10,
    alignContent: 'center',
    rowGap: 0,
  },
  title: {flexGrow: 1, paddingVertical: 4},
  actions: {flexShrink: 1, rowGap: 0},
}));
