import {trigger} from 'react-native-haptic-feedback';
import type {HapticService} from '../system';

const FEEDBACK_METHODS = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: HapticService = {
  triggerFeedback: type => trigger(FEEDBACK_METHODS[type]),
};
