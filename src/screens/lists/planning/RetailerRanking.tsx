import {formatCents, type RetailerComparison} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import PriceRow from '../../../components/prices/PriceRow';
import RetailerLogo from '../../../components/retailers/RetailerLogo';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Touchable from '../../../components/Touchable';
import {
  describeCoverage,
  describeVerdict,
  type RetailerGetter,
} from './comparisonTexts';

interface RetailerRankingProps {
  comparison: RetailerComparison;
  selectedId: string;
  getRetailer: RetailerGetter;
  onSelect(retailerId: string): void;
}

/** Names the cheapest retailer, above each retailer's total. */
export default function RetailerRanking({
  comparison,
  selectedId,
  getRetailer,
  onSelect,
}: RetailerRankingProps): ReactElement {
  const styles = useStyles();
  const {totals} = comparison;
  const {title, leadText, basisText} = describeVerdict(comparison, getRetailer);
  const cheapest = totals[0]!;
  const maxCents = Math.max(
    1,
    ...totals.map(total => total.comparedCents ?? 0),
  );
  return (
    <RowGroup>
      <View style={styles.verdict}>
        <Row gap={12}>
          {leadText !== null && (
            <RetailerLogo
              retailer={getRetailer(cheapest.retailerId)}
              size={48}
            />
          )}
          <View style={layoutStyles.fill}>
            <AppText variant="headline" role="heading">
              {title}
            </AppText>
            {leadText !== null && (
              <AppText variant="title" color="success">
                {leadText}
              </AppText>
            )}
          </View>
        </Row>
        <AppText color="secondaryText">{basisText}</AppText>
      </View>
      <View role="radiogroup" aria-label="Stores">
        {totals.map(total => {
          const {retailerId, comparedCents} = total;
          const retailer = getRetailer(retailerId);
          return (
            <Touchable
              key={retailerId}
              role="radio"
              aria-checked={retailerId === selectedId}
              style={retailerId === selectedId && styles.selectedRow}
              onPress={() => onSelect(retailerId)}>
              <PriceRow
                picture={<RetailerLogo retailer={retailer} />}
                title={retailer.name}
                priceText={
                  comparedCents === null
                    ? undefined
                    : formatCents(comparedCents)
                }>
                {comparedCents !== null && (
                  <View
                    style={[
                      styles.bar,
                      comparedCents === cheapest.comparedCents &&
                        styles.cheapestBar,
                      {width: `${(100 * comparedCents) / maxCents}%`},
                    ]}
                  />
                )}
                <AppText variant="caption" color="secondaryText">
                  {describeCoverage(total, comparison)}
                </AppText>
              </PriceRow>
            </Touchable>
          );
        })}
      </View>
    </RowGroup>
  );
}

const useStyles = makeStyles(({colors}) => ({
  verdict: {padding: 15, gap: 8},
  selectedRow: {backgroundColor: colors.selected},
  bar: {height: 8, borderRadius: 4, backgroundColor: colors.neutralFill},
  cheapestBar: {backgroundColor: colors.success},
}));
