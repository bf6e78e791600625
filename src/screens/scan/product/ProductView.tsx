import {findScanLink, formatGtin, isStoreLabel} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AllergenAlerts from '../../../components/allergens/AllergenAlerts';
import {useListAllergenIds} from '../../../components/lists/useListAllergenIds';
import AppText from '../../../components/AppText';
import OfflineBanner from '../../../components/OfflineBanner';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import {useProductLookup} from '../../../queries/products';
import type {Scan} from '../../../stores/scanStore';
import AddToListButton from '../AddToListButton';
import ScanLabelActions from '../ScanLabelActions';
import AllergenCard from './AllergenCard';
import IngredientCard from './IngredientCard';
import MissingProduct from './MissingProduct';
import NutrientCard from './NutrientCard';
import ProductCredit from './ProductCredit';
import ProductLinkCard from './ProductLinkCard';
import ProductOffers from './ProductOffers';
import ProductOverview from './ProductOverview';

interface ProductViewProps {
  gtin: string;
  scan?: Scan | null;
}

export default function ProductView({
  gtin,
  scan,
}: ProductViewProps): ReactElement {
  const link = scan && findScanLink(scan.content);
  const allergenIds = useListAllergenIds();
  const {lookup, retryLookup} = useProductLookup(gtin);
  const product = lookup?.status === 'found' ? lookup.product : undefined;
  return (
    <>
      {product && <OfflineBanner message="Showing saved details." />}
      <ScrollContent>
        {lookup && <AllergenAlerts lookup={lookup} allergenIds={allergenIds} />}
        {product && <ProductOverview product={product} />}
        {link && <ProductLinkCard scanId={scan.id} link={link} />}
        {lookup?.status !== 'found' && (
          <Card containerStyle={styles.stateCard}>
            <MissingProduct lookup={lookup} onRetry={retryLookup} />
            <AppText
              color="secondaryText"
              isCentered
              selectable
              style={styles.barcode}>
              Barcode {formatGtin(gtin)}
            </AppText>
          </Card>
        )}
        {scan && lookup && (
          <ScanLabelActions scan={scan} isCardCandidate={!product} />
        )}
        {product && <AllergenCard product={product} />}
        <ProductOffers gtin={gtin} productName={product?.name ?? ''} />
        {product && (
          <>
            <NutrientCard product={product} />
            <IngredientCard product={product} allergenIds={allergenIds} />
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

const styles = StyleSheet.create({
  stateCard: {padding: 0},
  barcode: {padding: 15, paddingTop: 0},
});
