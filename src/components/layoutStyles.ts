import {StyleSheet} from 'react-native';

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  /** The content of a scroll view or list of cards. */
  cardList: {flexGrow: 1, padding: 10, gap: 10},
});
