import type {Palette} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LabeledAction} from '../context/DialogContext';
import AppButton from './AppButton';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';

interface StateViewProps {
  icon: IconName;
  iconColor?: keyof Palette;
  title: string;
  message?: string;
  action?: LabeledAction;
}

/** An empty or blocked state that says what to do next. */
export default function StateView({
  icon,
  iconColor = 'secondaryText',
  title,
  message,
  action,
}: StateViewProps): ReactElement {
  return (
    <View style={styles.state}>
      <AppIcon name={icon} size={48} color={iconColor} />
      <AppText variant="headline" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          variant="large"
          color="secondaryText"
          isCentered
          style={styles.message}>
          {message}
        </AppText>
      )}
      {action && (
        <AppButton
          title={action.label}
          style={styles.action}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 8,
  },
  message: {maxWidth: 320},
  action: {marginTop: 12, minWidth: 160},
});
