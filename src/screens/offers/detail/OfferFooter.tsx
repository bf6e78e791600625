import {isCashBackRegion, type Offer} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton';
import AddToListSheet from '../../../components/lists/AddToListSheet';
import Notice from '../../../components/Notice';
import {useOfferStatus} from '../../../components/offers/useOfferStatus';
import Row from '../../../components/Row';
import ScreenFooter from '../../../components/ScreenFooter';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';

interface OfferFooterProps {
  offer: Offer;
  onActivate: ActivateOffers;
}

export default function OfferFooter({
  offer,
  onActivate,
}: OfferFooterProps): ReactElement {
  const navigation = useNavigation();
  const region = useAppStore('session', state => state.region);
  const {activation, refusalMessage} = useOfferStatus(offer);
  const [isListSheetOpen, setIsListSheetOpen] = useState(false);
  return (
    <ScreenFooter>
      {refusalMessage !== null && (
        <Notice tone="warning" message={refusalMessage} />
      )}
      {activation?.isWaiting && (
        <Notice
          tone="neutral"
          message={
            offer.cashBack
              ? "Saved. We'll confirm it once you're online."
              : "Your code appears here once you're online."
          }
        />
      )}
      <Row isWrapping>
        <AppButton
          type="outline"
          title="Add to list"
          style={styles.button}
          onPress={() => setIsListSheetOpen(true)}
        />
        {!activation && (
          <AppButton
            title="Activate"
            isDisabled={refusalMessage !== null}
            style={styles.button}
            onPress={() => onActivate([offer])}
          />
        )}
        {offer.cashBack &&
          activation &&
          activation.redeemedCount < offer.maxPerUser && (
            <AppButton
              title="Add receipt"
              icon="photo-camera"
              isDisabled={!isCashBackRegion(region)}
              style={styles.button}
              onPress={() => navigation.navigate('ReceiptCapture')}
            />
          )}
      </Row>
      {isListSheetOpen && (
        <AddToListSheet
          text={offer.title}
          onClose={() => setIsListSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, minWidth: '40%'}});
