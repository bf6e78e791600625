import type {NutrientLevel, Nutrients, Product} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import type {StatusAppearance} from '../../../components/tones';

type NutrientRow = [name: keyof Nutrients, label: string, unit: string];

const ROWS_BY_TITLE: Record<string, NutrientRow[]> = {
  'Less is better': [
    ['energy', 'Calories', ''],
    ['sugars', 'Sugars', '\u00a0g'],
    ['saturatedFat', 'Saturated fat', '\u00a0g'],
    ['salt', 'Salt', '\u00a0g'],
  ],
  'More is better': [
    ['fiber', 'Fiber', '\u00a0g'],
    ['protein', 'Protein', '\u00a0g'],
    ['produce', 'Fruit and vegetables (estimated)', '%'],
  ],
};

const APPEARANCES_BY_LEVEL: Record<NutrientLevel, StatusAppearance> = {
  low: {title: 'Low', tone: 'success'},
  moderate: {title: 'Moderate', tone: 'warning', icon: 'remove-circle-outline'},
  high: {title: 'High', tone: 'error'},
};

interface NutrientGroupProps {
  title: string;
  rows: NutrientRow[];
  nutrients: Nutrients;
}

function NutrientGroup({
  title,
  rows,
  nutrients,
}: NutrientGroupProps): ReactElement | null {
  const knownRows = rows.flatMap(([name, label, unit]) => {
    const nutrient = nutrients[name];
    return nutrient ? {...nutrient, label, unit} : [];
  });
  return knownRows.length === 0 ? null : (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="label" color="secondaryText">
        {title}
      </AppText>
      {knownRows.map(({label, amount, unit, level}) => (
        <Row key={label} isWrapping style={styles.row}>
          <AppText style={styles.label}>{label}</AppText>
          {level && <StatusLabel {...APPEARANCES_BY_LEVEL[level]} />}
          <AppText variant="label" style={styles.amount}>
            {Number(amount.toFixed(amount < 1 ? 2 : amount < 100 ? 1 : 0))}
            {unit}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

/** The nutrients that the Nutri-Score is calculated from. */
export default function NutrientCard({
  product: {nutrients, nutriScore},
}: {
  product: Product;
}): ReactElement | null {
  return nutrients ? (
    <Card>
      <View>
        <AppText variant="title" role="heading">
          {nutriScore ? 'Behind the score' : 'Nutrients'}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Per 100 g (3.5 oz), or 100 ml of a drink
        </AppText>
      </View>
      {Object.entries(ROWS_BY_TITLE).map(([title, rows]) => (
        <NutrientGroup
          key={title}
          title={title}
          rows={rows}
          nutrients={nutrients}
        />
      ))}
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  group: {gap: 8},
  row: {justifyContent: 'flex-end'},
  label: {flexGrow: 1, flexShrink: 1},
  amount: {minWidth: 52, textAlign: 'right'},
});
