import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

/** A strip that pins a search field, chips or both above a list. */
export default function SectionToolbar({
  chips,
  children,
}: PropsWithChildren<{chips?: ReactElement}>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {children && (
        <View style={[styles.field, chips && styles.fieldAboveChips]}>
          {children}
        </View>
      )}
      {chips}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  field: {padding: 10},
  fieldAboveChips: {paddingBottom: 2},
}));
