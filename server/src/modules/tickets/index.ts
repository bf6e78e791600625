export {ticketJobHandlers} from './ticketJobs';
export {deleteGuestTickets, findTicketIdByToken} from './ticketRepository';
export {ticketHandlers} from './ticketRoutes';
export type {TicketTables} from './ticketTables';
