import {
  CLAIM_REFUSAL_MESSAGES,
  type ListItem,
  type ScannedOffer,
  type TripRefusal,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReactElement} from 'react';
import {useOfferStatus} from '../../../components/offers/useOfferStatus';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';
import {describeErrorCode} from '../../../utils/errorMessages';
import ActionLine from './ActionLine';

const REFUSAL_MESSAGES: Partial<Record<TripRefusal, string>> =
  CLAIM_REFUSAL_MESSAGES;
const MISMATCH_TEXTS = {
  other_brand: 'another brand',
  other_variety: 'another size or variety',
  other_product: 'another brand or size',
};

interface ScannedOfferLineProps extends ScannedOffer {
  /** The items that count toward the offer; none if the product is not on the list. */
  items: ListItem[];
  onActivate: ActivateOffers;
  onAddUnits(unitCount: number): void;
}

export default function ScannedOfferLine({
  offer,
  match,
  refusal,
  items,
  onActivate,
  onAddUnits,
}: ScannedOfferLineProps): ReactElement {
  const navigation = useNavigation();
  const {activation, amountText} = useOfferStatus(offer);
  const handleOpen = (): void =>
    navigation.navigate('OfferDetail', {offerId: offer.id});

  if (match !== 'exact' && match !== 'likely') {
    return (
      <ActionLine
        tone="warning"
        icon="swap-horiz"
        title={`${amountText} is for ${MISMATCH_TEXTS[match]}`}
        detail={offer.title}
        action={{label: 'View', onPress: handleOpen}}
      />
    );
  }
  if (refusal) {
    return (
      <ActionLine
        tone="neutral"
        icon="block"
        title={REFUSAL_MESSAGES[refusal] ?? describeErrorCode(refusal)}
        detail={`${amountText} on ${offer.title}`}
        onOpen={handleOpen}
      />
    );
  }
  const {minQuantity, terms} = offer;
  const unitCount = sumBy(items, item => item.quantity);
  const scanCount = sumBy(items, item => item.scanCount);
  const missingCount = items.length > 0 ? minQuantity - unitCount : 0;
  const isPartlyScanned = scanCount > 0 && scanCount < minQuantity;
  const details = [
    activation ? 'Activated' : 'Not activated',
    activation?.isWaiting && 'waiting to sync',
    missingCount > 0
      ? `you have ${unitCount}`
      : isPartlyScanned && `scanned ${scanCount} of ${minQuantity}`,
    match === 'likely' && (terms || offer.title),
  ];
  const quantityAction =
    missingCount > 0
      ? {label: `Add ${missingCount}`, onPress: () => onAddUnits(missingCount)}
      : undefined;
  return (
    <ActionLine
      tone="success"
      icon={
        activation && missingCount <= 0 && !isPartlyScanned
          ? 'check-circle'
          : 'local-offer'
      }
      title={`${match === 'exact' ? 'Earns' : 'May earn'} ${amountText}${minQuantity > 1 ? ` on ${minQuantity}` : ''}`}
      detail={details.filter(Boolean).join(' · ')}
      action={
        activation
          ? quantityAction
          : {
              label: 'Activate',
              isPrimary: true,
              onPress: () => onActivate([offer]),
            }
      }
      onOpen={handleOpen}
    />
  );
}
