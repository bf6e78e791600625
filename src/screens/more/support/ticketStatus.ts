import {TICKET_STATUS_LABELS, type TicketStatus} from '@cartpenny/domain';
import type {StatusAppearance} from '../../../components/tones';

export const TICKET_STATUS_APPEARANCES: Record<TicketStatus, StatusAppearance> =
  {
    open: {title: TICKET_STATUS_LABELS.open, tone: 'info', icon: 'schedule'},
    answered: {title: TICKET_STATUS_LABELS.answered, tone: 'success'},
    closed: {
      title: TICKET_STATUS_LABELS.closed,
      tone: 'neutral',
      icon: 'done-all',
    },
  };
