export const ticketEditsMigration: string[] = [
  'ALTER TABLE ticket_drafts ADD COLUMN edit_key TEXT',
];
