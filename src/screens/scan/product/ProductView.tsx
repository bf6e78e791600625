import {formatGtin, isStoreLabel} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AllergenAlerts from '../../../components/allergens/AllergenAlerts';
import AppText from '../../../components/AppText';
import OfflineBanner from '../../../components/OfflineBanner';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import {useProductLookup} from '../../../queries/products';
import AddToListButton from '../AddToListButton';
import AllergenCard from './AllergenCard';
import IngredientCard from './IngredientCard';
import MissingProduct from './MissingProduct';
import ProductCredit from './ProductCredit';
import ProductOffers from './ProductOffers';
import ProductOverview from './ProductOverview';

export default function ProductView({gtin}: {gtin: string}): ReactElement {
  const {lookup, retryLookup} = useProductLookup(gtin);
  const product = lookup?.status === 'found' ? lookup.product : undefined;
  return (
    <>
      {product && <OfflineBanner message="Showing saved details." />}
      <ScrollContent>
        {lookup && <AllergenAlerts lookup={lookup} />}
        {lookup?.status === 'found' ? (
          <ProductOverview product={lookup.product} />
        ) : (
          <Card>
            <MissingProduct lookup={lookup} onRetry={retryLookup} />
            <AppText color="secondaryText" isCentered selectable>
              Barcode {formatGtin(gtin)}
            </AppText>
          </Card>
        )}
        {product && <AllergenCard product={product} />}
        <ProductOffers gtin={gtin} productName={product?.name ?? ''} />
        {product && (
          <>
            <IngredientCard product={product} />
            <ProductCredit product={product} />
          </>
        )}
      </ScrollContent>
      <ScreenFooter>
        <AddToListButton
          icon="playlist-add"
          text={product?.name ?? undefined}
          // A store label's digits include a weight or price, so they would never match another package.
          barcode={isStoreLabel(gtin) ? undefined : gtin}
        />
      </ScreenFooter>
    </>
  );
}
