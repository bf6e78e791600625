import {isCashBackRegion} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import type {StackScreenProps} from '../../../navigation/types';
import {generateId} from '../../../utils/generateId';
import UnsupportedRegionView from '../UnsupportedRegionView';
import CaptureFlow from './capture/CaptureFlow';

export default function ReceiptCaptureScreen({
  navigation,
  route: {params},
}: StackScreenProps<'ReceiptCapture'>): ReactElement {
  const isGuest = useAppStore('session', state => state.status === 'guest');
  const region = useAppStore('session', state => state.region);
  const [newReceiptId] = useState(generateId);
  const receiptId = params?.receiptId ?? newReceiptId;

  if (!isCashBackRegion(region)) {
    return <UnsupportedRegionView />;
  }
  if (isGuest) {
    return (
      <StateView
        icon="receipt-long"
        title="Sign in to add a receipt"
        message={
          params?.sharedFiles
            ? "We'll add what you shared as soon as you're signed in."
            : 'Your receipts and cash back are kept in your account.'
        }
        action={{
          label: 'Sign in',
          onPress: () =>
            navigation.navigate('SignIn', {purpose: 'add a receipt'}),
        }}
      />
    );
  }
  return (
    <Screen>
      <CaptureFlow
        key={receiptId}
        receiptId={receiptId}
        retailerId={params?.retailerId}
        retakenReceiptId={params?.retakenReceiptId}
        sharedFiles={params?.sharedFiles}
        onSubmitted={() => navigation.replace('ReceiptStatus', {receiptId})}
      />
    </Screen>
  );
}
