export const ticketErrorMessages = {};
