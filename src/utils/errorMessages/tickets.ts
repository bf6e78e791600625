export const ticketErrorMessages = {
  too_many_ticket_messages:
    'This conversation is full. Start a new ticket to continue.',
};
