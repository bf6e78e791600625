import {formatCount} from '@cartpenny/domain';
import type {ErrorMessages} from '../../errors/commonMessages';

export const errorMessages: ErrorMessages = {
  date_range_reversed: 'The From date must not be after the To date.',
  date_range_too_long: ({details}) =>
    `This view covers up to ${formatCount(Number(details.maxDayCount), 'day')}. Choose a shorter period.`,
};
