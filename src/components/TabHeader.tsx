import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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
          style={styles.title}>
          {title}
        </AppText>
        {children}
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
  },
  title: {flexGrow: 1},
}));
