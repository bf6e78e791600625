import {INVITE_REFUSAL_TEXTS} from '@cartpenny/domain';
import {Router} from 'express';
import type {ServerContext} from '../../context';
import {renderPage} from '../../http/renderPage';
import {previewInvite} from './inviteService';

const INVITE_TEMPLATE = `
<p><strong>{{inviterName}}</strong> invited you to share this shopping list. You'll both see every change as it happens.</p>
<a class="button" href="cartpenny://invites/{{token}}">Open in Cartpenny</a>
<p class="secondary">Nothing happened? Install Cartpenny on your phone, then open this link again or paste it into the Lists tab.</p>`;

const REFUSAL_TEMPLATE = '<p>{{message}}</p>';

/** The page never uses the invite, so a link preview cannot consume it. */
export function createInvitePages(context: ServerContext): Router {
  return Router().get('/invites/:token', async (request, response) => {
    const {token} = request.params;
    const preview = await previewInvite(context, token);
    response.set('Cache-Control', 'no-store');
    if (preview.status === 'valid') {
      response.send(
        renderPage(INVITE_TEMPLATE, {
          title: `Join “${preview.listName}”`,
          inviterName: preview.inviterName,
          token,
        }),
      );
    } else {
      response
        .status(preview.status === 'invalid' ? 404 : 410)
        .send(
          renderPage(REFUSAL_TEMPLATE, INVITE_REFUSAL_TEXTS[preview.status]),
        );
    }
  });
}
