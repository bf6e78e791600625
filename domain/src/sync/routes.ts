import {z} from 'zod';
import type {RouteGroup} from '../api';

export const MAX_BATCHED_READ_COUNT = 24;

const readSchema = z.object({
  /** The path of a `public` or `user` GET route that has no path parameters and returns JSON. */
  path: z.string().max(100),
  query: z.record(z.string(), z.union([z.string(), z.number()])).default({}),
  /** The `hash` of the response that the client holds. */
  hash: z.string().max(64).optional(),
});

export const syncRoutes = {
  runReads: {
    summary:
      'Run several GET requests in order, omitting each response that the client already holds',
    method: 'POST',
    path: '/sync/reads',
    access: 'public',
    body: z.object({
      reads: z
        .array(readSchema)
        .min(1)
        .max(MAX_BATCHED_READ_COUNT)
        .refine(
          reads => new Set(reads.map(({path}) => path)).size === reads.length,
          'each path must occur once',
        ),
    }),
    response: z.object({
      /** Null for a read that failed or cannot be batched; a request of its own gives the reason. */
      results: z.array(
        z.object({hash: z.string(), body: z.unknown().optional()}).nullable(),
      ),
    }),
  },
} satisfies RouteGroup;
