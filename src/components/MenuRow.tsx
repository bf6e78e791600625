import type {Palette} from '@cartpenny/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

interface MenuRowProps {
  title: string;
  subtitle?: string;
  /** An amount, which replaces the chevron and wraps below large text. */
  amountText?: string;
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
  amountText,
  icon,
  color,
  onPress,
  trailingElement = onPress && !amountText && <AppIcon name="chevron-right" />,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {icon && <AppIcon name={icon} color={color ?? 'link'} />}
      <Row isWrapping style={styles.content}>
        <View style={styles.text}>
          <AppText variant="large" color={color}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText color="secondaryText">{subtitle}</AppText>
          )}
        </View>
        {amountText !== undefined && (
          <AppText variant="title">{amountText}</AppText>
        )}
      </Row>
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
  content: {flex: 1, justifyContent: 'flex-end', rowGap: 0},
  text: {flexGrow: 1, flexBasis: '66%'},
});
