import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import type {RootStackParamList} from '../../navigation/types';

type CheckoutButtonProps = NonNullable<RootStackParamList['Checkout']> &
  Partial<Pick<ComponentProps<typeof AppButton>, 'title' | 'type' | 'style'>>;

export default function CheckoutButton({
  retailerId,
  pageId,
  ...buttonProps
}: CheckoutButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <AppButton
      type="outline"
      icon="wallet"
      title="Card and coupons"
      {...buttonProps}
      onPress={() =>
        navigation.navigate('Checkout', {retailerId, pageId}, {pop: true})
      }
    />
  );
}
