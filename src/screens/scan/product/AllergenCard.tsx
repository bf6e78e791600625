import {
  getAllergenLabel,
  summarizeAllergens,
  type Palette,
  type Product,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import {usePalette} from '../../../context/theme';

interface AllergenGroupProps {
  title: string;
  names: string[];
  color: keyof Palette;
}

function AllergenGroup({
  title,
  names,
  color,
}: AllergenGroupProps): ReactElement | null {
  const borderColor = usePalette()[color];
  return names.length === 0 ? null : (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText color="secondaryText">{title}</AppText>
      <Row isWrapping>
        {names.map(name => (
          <View key={name} style={[styles.chip, {borderColor}]}>
            <AppText variant="label" color={color}>
              {getAllergenLabel(name)}
            </AppText>
          </View>
        ))}
      </Row>
    </View>
  );
}

export default function AllergenCard({
  product,
}: {
  product: Product;
}): ReactElement {
  const {contains, mayContain, hasData} = useMemo(
    () => summarizeAllergens(product),
    [product],
  );
  return (
    <Card>
      <AppText variant="title" role="heading">
        Allergens
      </AppText>
      <AllergenGroup title="Contains" names={contains} color="warning" />
      <AllergenGroup
        title="May contain"
        names={mayContain}
        color="secondaryText"
      />
      {contains.length + mayContain.length > 0 ? (
        <AppText variant="caption" color="secondaryText">
          This list may be incomplete. Always check the package.
        </AppText>
      ) : hasData ? (
        <Notice
          tone="info"
          message="None listed. That doesn't mean allergen-free, so check the package."
        />
      ) : (
        <Notice
          tone="warning"
          message="Allergen data is unavailable for this product. Check the package."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6},
  chip: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 20,
    borderWidth: 1,
  },
});
