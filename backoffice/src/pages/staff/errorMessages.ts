import {LAST_ADMIN_MESSAGE} from '@cartpenny/domain';
import type {ErrorMessages} from '../../errors/commonMessages';

export const errorMessages: ErrorMessages = {last_admin: LAST_ADMIN_MESSAGE};
