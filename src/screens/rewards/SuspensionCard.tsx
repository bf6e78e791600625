import type {Suspension} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';

export default function SuspensionCard({
  suspension: {reason},
}: {
  suspension: Suspension;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <AppText variant="title" role="heading">
        Cash back is suspended
      </AppText>
      {reason !== null && <Notice tone="warning" message={reason} />}
      <AppText color="secondaryText">
        You can't earn cash back or cash out for now. Your lists, the scanner
        and support still work.
      </AppText>
      <AppButton
        type="outline"
        icon="help-outline"
        title="Contact support"
        onPress={() => navigation.navigate('TicketForm', {})}
      />
    </Card>
  );
}
