import type {RouteHandlers} from '../../http/routeHandler';
import {grantGoodwill, reverseCredit} from './creditCorrectionService';
import {changeSuspension} from './suspensionChangeService';

export const correctionHandlers: RouteHandlers<'corrections'> = {
  reverseCredit: (context, {user, params, body}) =>
    reverseCredit(context, user, params.entryId, body.reason),

  grantGoodwill: (context, {user, params, body}) =>
    grantGoodwill(context, user, params.shopperId, body),

  suspendShopper: (context, {user, params, body}) =>
    changeSuspension(context, user, {
      id: body.idempotencyKey,
      userId: params.shopperId,
      kind: 'suspension',
      reason: body.reason,
    }),

  restoreShopper: (context, {user, params, body}) =>
    changeSuspension(context, user, {
      id: body.idempotencyKey,
      userId: params.shopperId,
      kind: 'restoration',
      reason: null,
    }),
};
