import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../../components/AppText';
import ChoiceChip from '../../../../components/ChoiceChip';
import Row from '../../../../components/Row';
import {useAppStore} from '../../../../context/RuntimeContext';
import {useAction} from '../../../../hooks/useAction';

export default function ReturnField({
  receiptId,
  isReturn,
}: {
  receiptId: string;
  isReturn: boolean;
}): ReactElement {
  const enterValues = useAction(
    useAppStore('receipts', state => state.enterValues),
  );
  return (
    <View>
      <Row isWrapping role="radiogroup" aria-label="Kind of receipt">
        <ChoiceChip
          title="Purchase"
          isSelected={!isReturn}
          onPress={() => enterValues(receiptId, {isReturn: false})}
        />
        <ChoiceChip
          title="Return"
          isSelected={isReturn}
          onPress={() => enterValues(receiptId, {isReturn: true})}
        />
      </Row>
      {isReturn && (
        <AppText color="secondaryText">
          A return is subtracted from your spending.
        </AppText>
      )}
    </View>
  );
}
