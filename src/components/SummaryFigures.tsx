import type {Palette} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Row from './Row';

export interface Figure {
  label: string;
  value: string;
  color?: keyof Palette;
}

/** Two or three labelled figures in equal columns. */
export default function SummaryFigures({
  figures,
}: {
  figures: Figure[];
}): ReactElement {
  return (
    <Row isWrapping>
      {figures.map(({label, value, color}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.column}>
          <AppText color="secondaryText" isCentered>
            {label}
          </AppText>
          <AppText variant="figure" color={color} isCentered>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, minWidth: '30%', gap: 2},
});
