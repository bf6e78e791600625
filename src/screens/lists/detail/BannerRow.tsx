import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon, {type IconName} from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';

interface BannerRowProps {
  icon: IconName;
  title: string;
  /** What the shopper can save. */
  savingText: string;
  /** Replaces an empty `savingText`. */
  emptyText?: string;
  /** What a screen reader announces. */
  label?: string;
  onPress(): void;
}

export default function BannerRow({
  icon,
  title,
  savingText,
  emptyText,
  label = `${title} ${savingText}`,
  onPress,
}: BannerRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={styles.banner}
      onPress={() => onPress()}>
      <AppIcon name={icon} size={20} color="link" />
      <Row isWrapping style={styles.texts}>
        <AppText>{title}</AppText>
        <AppText
          variant={savingText ? 'label' : undefined}
          color={savingText ? 'success' : 'secondaryText'}
          style={layoutStyles.shrink}>
          {savingText || emptyText}
        </AppText>
      </Row>
      <AppIcon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    paddingLeft: 15,
    paddingRight: 8,
  },
  texts: {flex: 1, justifyContent: 'space-between', rowGap: 0},
});
