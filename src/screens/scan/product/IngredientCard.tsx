import {
  splitIngredients,
  type AllergenId,
  type Product,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {useMemo, type ReactElement} from 'react';
import AllergenMark from '../../../components/allergens/AllergenMark';
import AppText from '../../../components/AppText';

interface IngredientCardProps {
  product: Product;
  allergenIds: readonly AllergenId[];
}

/** The ingredient list, with allergens in bold as on a label and `allergenIds` highlighted. */
export default function IngredientCard({
  product,
  allergenIds,
}: IngredientCardProps): ReactElement {
  const segments = useMemo(
    () => splitIngredients(product, allergenIds),
    [allergenIds, product],
  );
  return (
    <Card>
      <AppText variant="title" role="heading">
        Ingredients
      </AppText>
      {segments.length === 0 ? (
        <AppText color="secondaryText">
          No ingredient list for this product
        </AppText>
      ) : (
        <AppText selectable>
          {segments.map(({text, kind}, index) =>
            kind === 'selected_allergen' ? (
              <AllergenMark key={index} text={text} />
            ) : kind === 'allergen' ? (
              <AppText key={index} variant="label">
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      )}
    </Card>
  );
}
