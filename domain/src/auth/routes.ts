import {z} from 'zod';
import type {RouteGroup} from '../api';
import {emailSchema, emptyResponseSchema, regionSchema} from '../common';
import {legalLinksSchema} from './legalLinks';
import {signInCodeSchema} from './signInCode';
import {displayNameSchema, userSchema} from './user';

export const authRoutes = {
  requestCode: {
    summary: 'E-mail a sign-in code',
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    body: z.object({email: emailSchema}),
    response: emptyResponseSchema,
  },
  verifyCode: {
    summary:
      'Exchange a sign-in code for a session token, creating the account if needed',
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      region: regionSchema.optional(),
    }),
    response: z.object({token: z.string(), user: userSchema}),
  },
  signOut: {
    summary: 'Revoke this session',
    method: 'DELETE',
    path: '/auth/session',
    access: 'user',
    response: emptyResponseSchema,
  },
  signOutEverywhere: {
    summary: 'Revoke every session of the user',
    method: 'DELETE',
    path: '/auth/sessions',
    access: 'user',
    response: emptyResponseSchema,
  },
  getCurrentUser: {
    summary: 'Get the signed-in user',
    method: 'GET',
    path: '/me',
    access: 'user',
    response: userSchema,
  },
  updateCurrentUser: {
    summary: 'Change the display name or region',
    method: 'PATCH',
    path: '/me',
    access: 'user',
    body: z.object({
      displayName: displayNameSchema.optional(),
      region: regionSchema.optional(),
    }),
    response: userSchema,
  },
  getLegalLinks: {
    summary: "Get the addresses of the operator's privacy policy and terms",
    method: 'GET',
    path: '/legal',
    access: 'public',
    response: legalLinksSchema,
  },
} satisfies RouteGroup;
