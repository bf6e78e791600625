import {splitIngredients, type Product} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {useMemo, type ReactElement} from 'react';
import AppText from '../../../components/AppText';

/** The ingredient list, with allergens in bold as on a label. */
export default function IngredientCard({
  product,
}: {
  product: Product;
}): ReactElement {
  const segments = useMemo(() => splitIngredients(product), [product]);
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
          {segments.map(({text, isAllergen}, index) =>
            isAllergen ? (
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
