import {
  CLAIM_REFUSAL_MESSAGES,
  type ScannedOffer,
  type TripRefusal,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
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
  /** The list's units that count toward the offer; null if the product is not on the list. */
  unitCount: number | null;
  onActivate: ActivateOffers;
  onAddUnits(unitCount: number): void;
}

export default function ScannedOfferLine({
  offer,
  match,
  refusal,
  unitCount,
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
  const missingCount = minQuantity - (unitCount ?? minQuantity);
  const details = [
    activation ? 'Activated' : 'Not activated',
    activation?.isWaiting && 'waiting to sync',
    missingCount > 0 && `you have ${unitCount}`,
    match === 'likely' && (terms || offer.title),
  ];
  const quantityAction =
    missingCount > 0
      ? {label: `Add ${missingCount}`, onPress: () => onAddUnits(missingCount)}
      : undefined;
  return (
    <ActionLine
      tone="success"
      icon={activation && missingCount <= 0 ? 'check-circle' : 'local-offer'}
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
