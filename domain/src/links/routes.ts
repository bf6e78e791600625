import {z} from 'zod';
import type {RouteGroup} from '../api';
import {linkVerdictSchema, parseWebUrl} from '.';

/** Percent-encoding can triple the length of the longest scanned value. */
const MAX_URL_LENGTH = 32_768;

export const linkRoutes = {
  checkLink: {
    summary: 'Look a URL up in the blocklist, without requesting it',
    method: 'POST',
    path: '/links/check',
    access: 'public',
    body: z.object({
      url: z
        .string()
        .max(MAX_URL_LENGTH, {abort: true})
        .refine(
          url => parseWebUrl(url) !== null,
          'must be an http or https URL',
        ),
    }),
    response: z.object({verdict: linkVerdictSchema}),
  },
} satisfies RouteGroup;
