import {
  CLEARING_PERIOD_HOURS,
  formatCount,
  formatDate,
  getNextStartDate,
  getOfferEndDate,
  type Offer,
} from '@cartpenny/domain';
import {Card, Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import DetailRow from '../../../components/DetailRow';
import OfferImage from '../../../components/offers/OfferImage';
import {useOfferStatus} from '../../../components/offers/useOfferStatus';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import {useDevice} from '../../../context/RuntimeContext';
import {useToday} from '../../../hooks/useToday';
import CouponCode from './CouponCode';

export default function OfferSummary({offer}: {offer: Offer}): ReactElement {
  const {activation, activationAppearance, phase, amountText, periodText} =
    useOfferStatus(offer);
  const timeZone = useDevice().locale.getTimeZone();
  const today = useToday();
  const isLive = phase === 'live';
  const limitText = `${offer.maxPerUser} per person`;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {offer.title}
      </AppText>
      <Row isWrapping gap={12}>
        <OfferImage offer={offer} size={96} />
        <View style={styles.text}>
          <AppText variant="caption" color="secondaryText">
            {offer.cashBack ? 'Cash back' : 'Coupon'}
          </AppText>
          <AppText variant="figure" color={offer.cashBack ? 'success' : 'link'}>
            {amountText}
          </AppText>
          <StatusLabel
            {...((isLive && activationAppearance) || {
              title: periodText,
              tone: 'neutral',
            })}
          />
        </View>
      </Row>
      {activation?.couponCode && isLive ? (
        <CouponCode offerId={offer.id} code={activation.couponCode} />
      ) : (
        <Divider />
      )}
      <DetailRow label="Buy" value={formatCount(offer.minQuantity, 'item')} />
      <DetailRow
        label="Limit"
        value={
          activation?.redeemedCount
            ? `${limitText}, ${activation.redeemedCount} used`
            : limitText
        }
      />
      {phase === 'scheduled' && (
        <DetailRow
          label="First day"
          value={formatDate(getNextStartDate(offer, today, timeZone))}
        />
      )}
      <DetailRow
        label="Valid through"
        value={formatDate(getOfferEndDate(offer.endsAt, timeZone))}
      />
      {offer.cashBack && (
        <>
          <DetailRow
            label="Processing time"
            value={
              offer.reviewMode === 'automatic'
                ? 'Usually seconds'
                : 'Usually 1–2 days'
            }
          />
          <DetailRow
            label="Available"
            value={`${CLEARING_PERIOD_HOURS} hours after approval`}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Without a flex basis, large text wraps below the image.
  text: {flexGrow: 1, flexShrink: 1, gap: 4},
});
