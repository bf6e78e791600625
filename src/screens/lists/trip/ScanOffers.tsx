import {
  findScannedOffers,
  type ListItem,
  type Offer,
  type TripContext,
} from '@cartpenny/domain';
import {useMemo, type ReactElement} from 'react';
import AppText from '../../../components/AppText';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';
import {useOfferMatcher} from '../../../hooks/useOfferMatcher';
import type {AisleScan} from '../../../stores/tripStore';
import ScannedOfferLine from './ScannedOfferLine';
import {getProductText} from './scanTexts';

export interface ScanOffersProps {
  scan: AisleScan;
  items: ListItem[];
  context: TripContext;
  onActivate: ActivateOffers;
}

export default function ScanOffers({
  scan,
  items,
  context,
  onActivate,
}: ScanOffersProps): ReactElement | ReactElement[] {
  const {id, gtin, edit} = scan;
  const hasFeed = useAppStore('offers', state => state.hasFeed);
  const offersById = useAppStore('offers', state => state.offersById);
  const {aisleScans} = useServices();
  const addUnits = useAction((unitCount: number) =>
    aisleScans.addUnits(id, unitCount),
  );
  const matcher = useOfferMatcher();
  const productText = getProductText(scan);
  const itemText = edit?.item.text ?? null;
  // Each scan renders the cards of all earlier ones.
  const scannedOffers = useMemo(
    () =>
      findScannedOffers(
        {gtin, productText, itemText},
        matcher,
        offersById,
        context,
      ),
    [context, gtin, itemText, matcher, offersById, productText],
  );

  // Other flavors of the offer count too, if they are in the same state as the scanned item.
  const listOfferItems = ({productBarcodes}: Offer): ListItem[] =>
    items.filter(
      item =>
        item.id === edit?.item.id ||
        (item.checked === edit?.item.checked &&
          item.barcode !== null &&
          productBarcodes.includes(item.barcode)),
    );

  return scannedOffers.length === 0 && edit ? (
    <AppText color="secondaryText">
      {hasFeed
        ? 'No offer for this product'
        : "Offers aren't saved on this phone yet"}
    </AppText>
  ) : (
    scannedOffers.map(scannedOffer => (
      <ScannedOfferLine
        key={scannedOffer.offer.id}
        {...scannedOffer}
        items={listOfferItems(scannedOffer.offer)}
        onActivate={onActivate}
        onAddUnits={addUnits}
      />
    ))
  );
}
