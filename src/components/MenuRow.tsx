import type {Palette} from '@cartpenny/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import {layoutStyles} from './layoutStyles';
import Touchable from './Touchable';

interface MenuRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon and the title. */
  color?: keyof Palette;
  /** Defaults to a chevron on a row with `onPress`. */
  trailingElement?: ReactNode;
  onPress?(): void;
}

export default function MenuRow({
  title,
  subtitle,
  icon,
  color,
  onPress,
  trailingElement = onPress && <AppIcon name="chevron-right" />,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {icon && <AppIcon name={icon} color={color ?? 'link'} />}
      <View style={layoutStyles.fill}>
        <AppText variant="large" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText color="secondaryText">{subtitle}</AppText>
        )}
      </View>
      {trailingElement}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 15,
    paddingVertical: 10,
  },
});
