import type {ListItem} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';

function describeProgress(checkedCount: number, itemCount: number): string {
  if (itemCount === 0) {
    return 'No items';
  }
  return checkedCount === itemCount
    ? 'All done'
    : `${itemCount - checkedCount} of ${itemCount} left`;
}

/** Shows how many items are left, in the free width of its row. */
export default function ItemProgress({
  items,
}: {
  items: ListItem[];
}): ReactElement {
  const checkedCount = items.filter(item => item.checked).length;
  return (
    <View style={styles.progress}>
      <AppText variant="label">
        {describeProgress(checkedCount, items.length)}
      </AppText>
      <ProgressBar
        label="Items checked"
        fraction={checkedCount / Math.max(items.length, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {flex: 1, minWidth: '30%', gap: 4, paddingBottom: 4},
});
