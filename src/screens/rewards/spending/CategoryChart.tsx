import {formatCents, type SpendingPart} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import {sum} from 'es-toolkit/math/sum';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import CategoryPicture from './CategoryPicture';

/** One bar for each part, filled to its share. A part that returns have made negative has an empty bar. */
export default function CategoryChart({
  parts,
  onSelect,
}: {
  parts: SpendingPart[];
  onSelect(partId: SpendingPart['id']): void;
}): ReactElement {
  const styles = useStyles();
  const barCents = parts.map(({amountCents}) => Math.max(0, amountCents));
  return (
    <View role="group" aria-label="Spending by category">
      {parts.map(({id, label, amountCents}, index) => {
        const percent = Math.round(
          (100 * barCents[index]!) / Math.max(1, sum(barCents)),
        );
        return (
          <Touchable
            key={id}
            aria-label={`${label}: ${formatCents(amountCents)}, ${percent}%`}
            style={styles.part}
            onPress={() => onSelect(id)}>
            <CategoryPicture partId={id} />
            <View style={layoutStyles.fill}>
              <Row isWrapping style={styles.labels}>
                <AppText style={layoutStyles.shrink}>{label}</AppText>
                <AppText variant="label">{formatCents(amountCents)}</AppText>
              </Row>
              <Row>
                <View style={styles.track}>
                  <View
                    style={[
                      styles.bar,
                      (id === 'taxAndFees' || id === 'unread') &&
                        styles.neutralBar,
                      {width: `${percent}%`},
                    ]}
                  />
                </View>
                <AppText
                  variant="caption"
                  color="secondaryText"
                  style={styles.percent}>
                  {percent}%
                </AppText>
              </Row>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 7,
  },
  labels: {justifyContent: 'space-between', rowGap: 0},
  track: {flex: 1, borderRadius: 4, backgroundColor: colors.chip},
  bar: {height: 8, borderRadius: 4, backgroundColor: colors.link},
  neutralBar: {backgroundColor: colors.secondaryText},
  percent: {minWidth: 32, textAlign: 'right'},
}));
