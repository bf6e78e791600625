import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Row from '../../components/Row';

export default function PageDots({
  pageCount,
  pageIndex,
}: {
  pageCount: number;
  pageIndex: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap={6}>
      {Array.from({length: pageCount}, (_value, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.border},
  currentDot: {width: 20, backgroundColor: colors.link},
}));
