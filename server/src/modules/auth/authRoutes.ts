import type {RouteHandlers} from '../../http/routeHandler';
import {revokeSessions} from './sessionRepository';
import {createSession} from './sessionService';
import {consumeCode, sendCode} from './signInCodeService';
import {findOrCreateUser, updateProfile} from './userService';

export const authHandlers: RouteHandlers<'auth'> = {
  async requestCode(context, {body: {email}, ipAddress}) {
    await sendCode(context, {email, ipAddress, purpose: 'sign-in'});
    return {};
  },

  async verifyCode(context, {body: {email, code, region}, ipAddress}) {
    await consumeCode(context, {email, ipAddress, purpose: 'sign-in'}, code);
    const user = await findOrCreateUser(context, email, region);
    return {token: await createSession(context, user.id), user};
  },

  async signOut({database}, {user}) {
    await revokeSessions(database, {
      userId: user.id,
      tokenHash: user.tokenHash,
    });
    return {};
  },

  async signOutEverywhere({database}, {user}) {
    await revokeSessions(database, {userId: user.id});
    return {};
  },

  getCurrentUser: async (_context, {user}) => user,

  updateCurrentUser: (context, {user, body}) =>
    updateProfile(context, user, body),

  getLegalLinks: async ({config}) => ({
    privacyPolicyUrl: config.PRIVACY_POLICY_URL ?? null,
    termsUrl: config.TERMS_URL ?? null,
  }),
};
