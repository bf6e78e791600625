import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useHeaderHeight} from '@react-navigation/elements';
import {useContext, type PropsWithChildren, type ReactElement} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layoutStyles} from './layoutStyles';

/** Keeps a screen's content clear of the keyboard and the system bars. Edge-to-edge Android needs the padding too. */
export default function Screen({children}: PropsWithChildren): ReactElement {
  const {bottom, left, right} = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isInTab ? 0 : bottom;
  return (
    <View
      style={[
        layoutStyles.fill,
        {paddingBottom, paddingLeft: left, paddingRight: right},
      ]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useHeaderHeight()}
        style={layoutStyles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
