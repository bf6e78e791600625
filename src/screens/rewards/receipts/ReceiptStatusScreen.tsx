import type {ReactElement} from 'react';
import Screen from '../../../components/Screen';
import type {StackScreenProps} from '../../../navigation/types';
import SentReceiptView from './status/SentReceiptView';
import UnsentReceiptView from './status/UnsentReceiptView';
import {useUnsentReceipt} from './useUnsentReceipt';

export default function ReceiptStatusScreen({
  navigation,
  route: {params},
}: StackScreenProps<'ReceiptStatus'>): ReactElement {
  const unsentReceipt = useUnsentReceipt(params.receiptId);
  return (
    <Screen>
      {unsentReceipt ? (
        <UnsentReceiptView
          receipt={unsentReceipt}
          onReopened={() => navigation.replace('ReceiptCapture', params)}
        />
      ) : (
        <SentReceiptView receiptId={params.receiptId} />
      )}
    </Screen>
  );
}
