import type {ErrorMessages} from '../../errors/commonMessages';

export const errorMessages: ErrorMessages = {
  idempotency_key_reused:
    'Your first try went through. Close this form and check the record.',
};
