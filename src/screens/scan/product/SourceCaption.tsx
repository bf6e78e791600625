import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';

/** The short form of `ProductCredit`, for a screen that shows several products' names and photos. */
export default function SourceCaption(): ReactElement {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      isCentered
      style={styles.caption}>
      Products: Open Food Facts (ODbL, CC BY-SA)
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {paddingHorizontal: 10, paddingVertical: 4},
});
