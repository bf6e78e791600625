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
      isWrapping
      gap={0}
      style={[
        styles.notice,
        {backgroundColor: usePalette()[color] + TINT_ALPHA},
      ]}>
      <Row style={styles.content}>
        <AppIcon name={icon} size={20} color={color} />
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && (
        <AppButton
          type="clear"
          title={action.label}
          style={styles.action}
          onPress={action.onPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {justifyContent: 'flex-end', paddingVertical: 10, borderRadius: 8},
  content: {flexGrow: 1, flexBasis: '68%', paddingLeft: 12, paddingRight: 8},
  message: {flex: 1},
  action: {marginVertical: -8},
});
