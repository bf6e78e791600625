import type {OfferHighlight} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import OfferImage from '../../../components/offers/OfferImage';
import {useOfferStatus} from '../../../components/offers/useOfferStatus';
import StatusLabel from '../../../components/StatusLabel';
import Touchable from '../../../components/Touchable';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';

const IMAGE_SIZE = 124;

function OfferTile({
  offer,
  productText,
  onActivate,
}: OfferHighlight & {onActivate: ActivateOffers}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const {activationAppearance, refusalMessage, amountText, periodText} =
    useOfferStatus(offer);
  const caption = productText ? `For ${productText}` : periodText;
  const title =
    offer.minQuantity > 1
      ? `Buy ${offer.minQuantity}: ${offer.title}`
      : offer.title;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={[title, amountText, caption, activationAppearance?.title]
          .filter(Boolean)
          .join(', ')}
        style={styles.summary}
        onPress={() => navigation.navigate('OfferDetail', {offerId: offer.id})}>
        <OfferImage offer={offer} size={IMAGE_SIZE} />
        <View
          aria-hidden
          style={[styles.text, {width: IMAGE_SIZE * Math.max(1, fontScale)}]}>
          <AppText variant="title" color={offer.cashBack ? 'success' : 'link'}>
            {amountText}
          </AppText>
          <AppText variant="caption" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {activationAppearance ? (
            <StatusLabel {...activationAppearance} />
          ) : (
            <AppText
              variant="caption"
              color={productText ? 'secondaryText' : 'warning'}
              numberOfLines={1}
              style={styles.caption}>
              {caption}
            </AppText>
          )}
        </View>
      </Touchable>
      {/* The button stays after activation, so that a double tap does not open the offer. */}
      {refusalMessage === null && (
        <Touchable
          aria-label={`${offer.title}: activate`}
          disabled={activationAppearance !== null}
          style={styles.activation}
          onPress={() => onActivate([offer])}>
          <View
            style={[styles.circle, activationAppearance && styles.activated]}>
            <AppIcon
              name={activationAppearance ? 'check' : 'add'}
              size={22}
              color="onFill"
            />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export default memo(OfferTile);

const useStyles = makeStyles(({colors}) => ({
  tile: {
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: {flexGrow: 1, gap: 6, padding: 7},
  text: {flexGrow: 1, gap: 2, paddingHorizontal: 2},
  title: {flexGrow: 1},
  caption: {paddingVertical: 2},
  activation: {
    position: 'absolute',
    top: 3,
    right: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
  activated: {backgroundColor: colors.successFill},
}));
