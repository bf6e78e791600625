import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';

/** An icon over a label of fixed size, like a tab, so that large text leaves room for the search field. */
export default function CheckoutShortcut(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Checkout"
      style={styles.button}
      onPress={() => navigation.navigate('Checkout')}>
      <AppIcon name="wallet" color="link" />
      <AppText
        aria-hidden
        variant="caption"
        color="link"
        allowFontScaling={false}>
        Checkout
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', paddingLeft: 6},
});
