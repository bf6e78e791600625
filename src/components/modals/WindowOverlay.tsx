import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {registerOverlay} from '../../device/systemSheets';

/**
 * Replaces Modal on iOS, which cannot present one over a sibling Modal.
 * It would cover a system sheet, so it is hidden meanwhile and keeps its state.
 */
export default function WindowOverlay({
  children,
  onRequestClose,
}: PropsWithChildren<{onRequestClose(): void}>): ReactElement {
  const [isHidden, setIsHidden] = useState(false);
  useEffect(
    () =>
      registerOverlay({
        hide: () => setIsHidden(true),
        restore: () => setIsHidden(false),
      }),
    [],
  );
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        aria-modal={!isHidden}
        style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
        onAccessibilityEscape={onRequestClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
