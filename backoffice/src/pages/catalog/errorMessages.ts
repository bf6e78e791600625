import type {ErrorMessages} from '../../errors/commonMessages';

export const errorMessages: ErrorMessages = {
  // The server writes this code's message for staff.
  confirmation_required: ({message}) => message,
  import_not_confirmable:
    'This check can no longer be saved. Choose the file and check it again.',
};
