import {formatCents, type MissedOffer} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';

interface MissedOffersCardProps {
  missedOffers: MissedOffer[];
  /** True if the purchase was today and the receipt can still claim offers. */
  canActivate: boolean;
  /** Called once the activations are queued. */
  onClaim(offerIds: string[]): Promise<void>;
}

/** The offers that are on a receipt and unclaimed, with one button for those that an activation still earns. */
export default function MissedOffersCard({
  missedOffers,
  canActivate,
  onClaim,
}: MissedOffersCardProps): ReactElement | null {
  const offersById = useAppStore('offers', state => state.offersById);
  const activateOffers = useAppStore('offers', state => state.activateOffers);
  const claimableOffers = missedOffers.filter(
    ({offerId, isActivated}) =>
      canActivate && !isActivated && offersById[offerId],
  );
  const [handleClaim, isClaiming] = useExclusiveAction(async () => {
    await activateOffers(
      claimableOffers
        .flatMap(({offerId, tiedOfferIds}) => [offerId, ...tiedOfferIds])
        .flatMap(offerId => offersById[offerId] ?? []),
    );
    await onClaim(claimableOffers.map(({offerId}) => offerId));
  });
  if (missedOffers.length === 0) {
    return null;
  }
  const claimableCents = sumBy(claimableOffers, ({amountCents}) => amountCents);
  return (
    <RowGroup
      title={
        claimableCents > 0 ? 'Offers on this receipt' : 'Offers you missed'
      }>
      {missedOffers.map(offer => (
        <View key={offer.offerId} style={styles.row}>
          <AppText>{offer.offerTitle}</AppText>
          <Row isWrapping style={styles.details}>
            <AppText
              variant="title"
              color={
                claimableOffers.includes(offer) ? 'success' : 'secondaryText'
              }>
              {formatCents(offer.amountCents)}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              style={layoutStyles.shrink}>
              {claimableOffers.includes(offer)
                ? 'Not activated yet'
                : offer.reason}
            </AppText>
          </Row>
        </View>
      ))}
      {claimableCents > 0 && (
        <View style={styles.row}>
          <AppButton
            title={`Activate and claim ${formatCents(claimableCents)}`}
            isLoading={isClaiming}
            onPress={handleClaim}
          />
        </View>
      )}
      {claimableCents === 0 &&
        missedOffers.some(({isActivated}) => !isActivated) && (
          <AppText color="secondaryText" style={styles.row}>
            Next time, activate offers by the day you shop, before you send the
            receipt.
          </AppText>
        )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 15, paddingVertical: 10},
  details: {rowGap: 0},
});
