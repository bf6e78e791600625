import type {ErrorMessages} from '../../errors/commonMessages';

export const errorMessages: ErrorMessages = {
  ticket_changed:
    'This ticket has just changed. Read what is new, then try again.',
};
