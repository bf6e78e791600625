import type {Offer} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ActivateOffers} from '../../hooks/useOfferActivation';
import AppButton from '../AppButton';
import AppText from '../AppText';
import RetailerLogoRow from '../retailers/RetailerLogoRow';
import Row from '../Row';
import StatusLabel from '../StatusLabel';
import Touchable from '../Touchable';
import OfferImage from './OfferImage';
import {useOfferStatus} from './useOfferStatus';

interface OfferCardProps {
  offer: Offer;
  /** Says why the offer is shown here, such as the list item that it matches. */
  note?: string;
  onActivate: ActivateOffers;
  /** Shown at the bottom of the card. */
  children?: ReactNode;
}

function OfferCard({
  offer,
  note,
  onActivate,
  children,
}: OfferCardProps): ReactElement {
  const navigation = useNavigation();
  const {
    activationAppearance,
    refusalMessage,
    endMessage,
    amountText,
    conditionText,
  } = useOfferStatus(offer);
  const caption = endMessage ?? refusalMessage ?? note;
  return (
    <Card containerStyle={styles.card} wrapperStyle={styles.content}>
      <Row isWrapping style={styles.row}>
        <Touchable
          style={styles.summary}
          onPress={() =>
            navigation.navigate('OfferDetail', {offerId: offer.id})
          }>
          <OfferImage offer={offer} size={72} />
          <View style={styles.text}>
            <AppText
              variant="heading"
              color={offer.cashBack ? 'success' : 'link'}>
              {amountText}
            </AppText>
            <AppText numberOfLines={3}>{offer.title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {conditionText}
            </AppText>
            <RetailerLogoRow retailerIds={offer.retailerIds} />
          </View>
        </Touchable>
        <View style={styles.action}>
          {activationAppearance ? (
            <StatusLabel {...activationAppearance} />
          ) : (
            <AppButton
              type="outline"
              title="Activate"
              label={`Activate ${offer.title}`}
              isDisabled={refusalMessage !== null}
              onPress={() => onActivate([offer])}
            />
          )}
        </View>
      </Row>
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
      {children}
    </Card>
  );
}

export default memo(OfferCard);

const styles = StyleSheet.create({
  card: {padding: 10},
  content: {gap: 8},
  row: {justifyContent: 'flex-end'},
  summary: {
    flexGrow: 1,
    // On a narrow screen or with large text, the action wraps below the summary.
    flexBasis: '66%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: {flex: 1, gap: 2},
  action: {minWidth: 90, alignItems: 'center'},
});
