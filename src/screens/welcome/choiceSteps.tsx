import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import AllergenChips from '../../components/allergens/AllergenChips';
import AppText from '../../components/AppText';
import FoodPicture from '../../components/pictures/FoodPicture';
import FavoriteRetailerPicker from '../../components/retailers/FavoriteRetailerPicker';
import Row from '../../components/Row';

const PICTURED_ALLERGENS = ['peanuts', 'milk', 'shrimp', 'bread'];

function StepHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="figure" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{description}</AppText>
    </View>
  );
}

export function RetailerStep(): ReactElement {
  return (
    <>
      <StepHeading
        title="Where do you shop?"
        description="Offers and prices start from your stores."
      />
      <FavoriteRetailerPicker />
    </>
  );
}

export function AllergenStep(): ReactElement {
  return (
    <ScrollView>
      <Row style={[styles.section, styles.pictures]}>
        {PICTURED_ALLERGENS.map(text => (
          <FoodPicture key={text} text={text} size={64} />
        ))}
      </Row>
      <StepHeading
        title="Any allergens to avoid?"
        description="We flag these on scans, products and offers. Always check the package too."
      />
      <View style={styles.section}>
        <AllergenChips />
        <AppText variant="caption" color="secondaryText">
          You can change your choices under More.
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: {rowGap: 4, paddingHorizontal: 15, paddingVertical: 8},
  pictures: {paddingTop: 12},
});
