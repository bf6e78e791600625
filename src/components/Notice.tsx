import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {LabeledAction} from '../context/DialogContext';
import {usePalette} from '../context/theme';
import AppButton from './AppButton';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import {TONES, type Tone} from './tones';

const TINT_ALPHA = '18';

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: LabeledAction;
}

/** An inline message on a tinted strip. */
export default function Notice({
  tone,
  message,
  icon = TONES[tone].icon,
  action,
}: NoticeProps): ReactElement {
  const {color} = TONES[tone];
  return (
    <Row
      style={[
        styles.notice,
        {backgroundColor: usePalette()[color] + TINT_ALPHA},
      ]}>
      <AppIcon name={icon} size={20} color={color} />
      <AppText
        role={tone === 'error' ? 'alert' : undefined}
        style={[styles.message, !action && styles.lastChild]}>
        {message}
      </AppText>
      {action && (
        <AppButton type="clear" title={action.label} onPress={action.onPress} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {paddingLeft: 12, borderRadius: 8},
  message: {flex: 1, paddingVertical: 10},
  lastChild: {paddingRight: 12},
});
