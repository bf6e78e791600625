import {isCashBackRegion, SECOND_MS, type Offer} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton';
import AddToListSheet from '../../../components/lists/AddToListSheet';
import Notice from '../../../components/Notice';
import {useOfferStatus} from '../../../components/offers/useOfferStatus';
import Row from '../../../components/Row';
import ScreenFooter from '../../../components/ScreenFooter';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';

/** "Add receipt" takes the position of "Activate" only after this, so that a double tap cannot press it. */
const CONFIRMATION_DURATION_MS = SECOND_MS;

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
  const {activation, isClaimable, refusalMessage, endMessage} =
    useOfferStatus(offer);
  const [isListSheetOpen, setIsListSheetOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  useEffect(() => {
    const timer = isConfirming
      ? setTimeout(() => setIsConfirming(false), CONFIRMATION_DURATION_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isConfirming]);
  const message = endMessage ?? refusalMessage;
  return (
    <ScreenFooter>
      {message !== null && (
        <Notice tone={endMessage ? 'info' : 'warning'} message={message} />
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
        {(!activation || isConfirming) && (
          <AppButton
            title={activation ? 'Done' : 'Activate'}
            icon={activation && 'check-circle'}
            isDisabled={activation !== undefined || refusalMessage !== null}
            style={styles.button}
            onPress={() => {
              setIsConfirming(true);
              void onActivate([offer]);
            }}
          />
        )}
        {isClaimable && !isConfirming && (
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
