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
  /** Omits the padding, which a card has already. */
  isInCard?: boolean;
}

/** An empty or blocked state that says what to do next. */
export default function StateView({
  icon,
  iconColor = 'secondaryText',
  title,
  message,
  action,
  isInCard,
}: StateViewProps): ReactElement {
  return (
    <View style={[styles.state, !isInCard && styles.padded]}>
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
    gap: 8,
  },
  padded: {padding: 24},
  message: {maxWidth: 320},
  action: {marginTop: 12, minWidth: 160},
});
