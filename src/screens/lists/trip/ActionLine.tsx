import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import {TONES, type StatusAppearance} from '../../../components/tones';
import Touchable from '../../../components/Touchable';
import type {LabeledAction} from '../../../context/DialogContext';

export interface ActionLineProps extends StatusAppearance {
  detail: string;
  action?: LabeledAction & {isPrimary?: boolean};
  /** Opens what the line describes. */
  onOpen?(): void;
}

/** One fact about an offer, beside the button that acts on it. */
export default function ActionLine({
  title,
  detail,
  tone,
  icon = TONES[tone].icon,
  action,
  onOpen,
}: ActionLineProps): ReactElement {
  const content = (
    <Row gap={10} style={styles.content}>
      <AppIcon name={icon} color={TONES[tone].color} />
      <View style={layoutStyles.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText color="secondaryText" numberOfLines={3}>
          {detail}
        </AppText>
      </View>
    </Row>
  );
  return (
    <Row isWrapping style={styles.line}>
      {onOpen ? (
        <Touchable style={styles.content} onPress={onOpen}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {action && (
        <AppButton
          type={action.isPrimary ? 'solid' : 'outline'}
          title={action.label}
          onPress={action.onPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {justifyContent: 'flex-end'},
  content: {flexGrow: 1, flexBasis: '58%', flexDirection: 'row'},
});
