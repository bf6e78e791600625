import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Row from './Row';

/** A label at the left and its value at the right, or below it if both do not fit. */
export default function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Row isWrapping gap={12} style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="label" selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});
