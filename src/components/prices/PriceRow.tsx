import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import Row from '../Row';

interface PriceRowProps {
  picture: ReactElement;
  title: string;
  priceText?: string;
}

/** A picture beside a title and its price. The children are the lines beneath them. */
export default function PriceRow({
  picture,
  title,
  priceText,
  children,
}: PropsWithChildren<PriceRowProps>): ReactElement {
  return (
    <Row gap={12} style={styles.row}>
      {picture}
      <View style={styles.texts}>
        <Row isWrapping style={styles.titleRow}>
          <AppText variant="large" style={layoutStyles.shrink}>
            {title}
          </AppText>
          {priceText !== undefined && (
            <AppText variant="title" style={layoutStyles.shrink}>
              {priceText}
            </AppText>
          )}
        </Row>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingHorizontal: 15, paddingVertical: 10},
  texts: {flex: 1, gap: 4},
  titleRow: {justifyContent: 'space-between', rowGap: 0},
});
