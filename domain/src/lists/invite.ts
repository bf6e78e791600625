import {z} from 'zod';
import {idSchema, instantSchema} from '../common';

export const INVITE_LIFETIME_DAYS = 7;

export const inviteTokenSchema = z.string().min(1).max(200);

export const inviteSchema = z.object({
  token: z.string(),
  url: z.string(),
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

/** An unused invite, without its token. */
export const openInviteSchema = z.object({
  id: idSchema,
  createdBy: idSchema,
  expiresAt: instantSchema,
});
export type OpenInvite = z.infer<typeof openInviteSchema>;

/** Only an invite that can still be used reveals names. `member` means that the caller is already on the list. */
export const invitePreviewSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('valid'),
    listName: z.string(),
    inviterName: z.string(),
  }),
  z.object({status: z.literal('member'), listId: idSchema}),
  z.object({status: z.enum(['used', 'expired', 'invalid'])}),
]);
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** What the app and the landing page say about an invite that cannot be used. */
export const INVITE_REFUSAL_TEXTS = {
  used: {
    title: 'This invite has already been used',
    message: 'Each invite works for one person. Ask for a new link.',
  },
  expired: {
    title: 'This invite has expired',
    message: `Invites last ${INVITE_LIFETIME_DAYS} days. Ask for a new link.`,
  },
  invalid: {
    title: "This invite doesn't work",
    message:
      'The link is incomplete or was canceled, or the list is no longer shared. Ask for a new link.',
  },
};

/** Returns the token of an invite link, of a message that contains one, or of a bare token. */
export function parseInviteToken(text: string): string | null {
  const match = /\/invites\/([\w-]{32})(?![\w-])|^([\w-]{32})$/i.exec(
    text.trim(),
  );
  return match?.[1] ?? match?.[2] ?? null;
}
