import {CLAIM_REFUSAL_MESSAGES, formatCents} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../../components/AppButton';
import AppIcon from '../../../../components/AppIcon';
import AppText from '../../../../components/AppText';
import {layoutStyles} from '../../../../components/layoutStyles';
import OfferImage from '../../../../components/offers/OfferImage';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Touchable from '../../../../components/Touchable';
import {useServices} from '../../../../context/RuntimeContext';
import {useAction} from '../../../../hooks/useAction';
import type {DraftClaim} from '../../../../services/receipts/draftClaims';

const COLLAPSED_ROW_COUNT = 5;

interface ClaimPickerProps {
  receiptId: string;
  claims: DraftClaim[];
  /** False until OCR has matched the receipt's lines. */
  hasMatches: boolean;
}

function describeClaim({
  offer,
  refusal,
  matchedQuantity,
  tiedOfferIds,
}: DraftClaim): string {
  if (refusal) {
    return CLAIM_REFUSAL_MESSAGES[refusal];
  }
  if (matchedQuantity >= offer.minQuantity) {
    return tiedOfferIds.length > 0
      ? 'Same item as another offer'
      : 'Found on your receipt';
  }
  if (matchedQuantity > 0) {
    return `Buy ${offer.minQuantity} · we found ${matchedQuantity}`;
  }
  return offer.minQuantity > 1 ? `Buy ${offer.minQuantity}` : '';
}

function describeSelection(claims: DraftClaim[], hasMatches: boolean): string {
  const eligibleClaims = claims.filter(({refusal}) => !refusal);
  if (eligibleClaims.length === 0) {
    return 'You have no activated offers for this store and date. You can still save the receipt to track your spending.';
  }
  if (eligibleClaims.some(({tiedOfferIds}) => tiedOfferIds.length > 0)) {
    return 'One item earns one offer. Select the one you bought, and a reviewer will check.';
  }
  if (!hasMatches) {
    return "We'll look for these offers when we read your receipt. You can also select the ones you bought.";
  }
  return eligibleClaims.every(({isSelected}) => isSelected)
    ? ''
    : 'Did we miss something you bought? Select it and a reviewer will check.';
}

function ClaimRow({
  claim,
  onToggle,
}: {
  claim: DraftClaim;
  onToggle(claim: DraftClaim): void;
}): ReactElement {
  const {offer, amountCents, refusal, isSelected} = claim;
  const note = describeClaim(claim);
  const uncheckedIcon = refusal ? 'block' : 'check-box-outline-blank';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={refusal !== null}
      onPress={() => onToggle(claim)}>
      <Row gap={10} style={styles.row}>
        <AppIcon
          name={isSelected ? 'check-box' : uncheckedIcon}
          color={isSelected ? 'link' : 'secondaryText'}
        />
        <OfferImage offer={offer} size={40} />
        <View style={layoutStyles.fill}>
          <AppText>{offer.title}</AppText>
          <Row isWrapping style={styles.details}>
            <AppText
              variant="title"
              color={isSelected ? 'success' : 'secondaryText'}>
              {formatCents(amountCents)}
            </AppText>
            {note !== '' && (
              <AppText
                variant="caption"
                color={refusal ? 'warning' : 'secondaryText'}
                style={layoutStyles.shrink}>
                {note}
              </AppText>
            )}
          </Row>
        </View>
      </Row>
    </Touchable>
  );
}

/** The activated offers that the receipt can claim. OCR selects those it finds, and the shopper can adjust them. */
export default function ClaimPicker({
  receiptId,
  claims,
  hasMatches,
}: ClaimPickerProps): ReactElement {
  const {receiptDrafts} = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleClaims = claims.filter(
    ({matchedQuantity, isSelected}, index) =>
      isExpanded ||
      isSelected ||
      matchedQuantity > 0 ||
      index < COLLAPSED_ROW_COUNT,
  );
  const hint = describeSelection(claims, hasMatches);
  const handleToggle = useAction(
    ({offer, isSelected, tiedOfferIds}: DraftClaim) =>
      receiptDrafts.editDraft(receiptId, {
        selectionByOfferId: {
          ...Object.fromEntries(tiedOfferIds.map(id => [id, false])),
          [offer.id]: !isSelected,
        },
      }),
  );

  return (
    <RowGroup title="Your offers">
      {visibleClaims.map(claim => (
        <ClaimRow key={claim.offer.id} claim={claim} onToggle={handleToggle} />
      ))}
      {visibleClaims.length < claims.length && (
        <AppButton
          type="clear"
          title={`Show all ${claims.length} offers`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hint !== '' && (
        <AppText color="secondaryText" style={styles.row}>
          {hint}
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 15, paddingVertical: 10},
  details: {rowGap: 0},
});
