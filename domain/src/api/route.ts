import type {z} from 'zod';

export const STAFF_ROLES = ['reviewer', 'support', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/**
 * Who may call a route:
 * - `public`: anyone.
 * - `user`: any signed-in user.
 * - `owner`: a signed-in user with access to the addressed resource; others receive 404.
 * - `ticket`: as `owner`, or a guest with the addressed support ticket's token.
 * - `staff`: a user with any staff role.
 * - A staff role: a user with that role, or an admin.
 */
export type AccessPolicy =
  'public' | 'user' | 'owner' | 'ticket' | 'staff' | StaffRole;

export const TICKET_TOKEN_HEADER = 'x-ticket-token';
export const UPLOAD_FIELD_NAME = 'file';

export interface RouteDefinition {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An Express path. Each `:name` is a key of `params`. */
  path: string;
  access: AccessPolicy;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Set if the request is multipart, with one file in UPLOAD_FIELD_NAME. */
  upload?: {maxByteSize: number};
  /** Set if the response is an attachment of any size, written in chunks. `response` describes it if it is JSON. */
  download?: {contentType: string};
  response: z.ZodType | 'file';
}

export type RouteGroup = Record<string, RouteDefinition>;

export type RouteInputKey<Route> = keyof Route & ('params' | 'query' | 'body');

export function hasStaffRole(
  staffRoles: readonly StaffRole[],
  requiredRole: StaffRole | 'staff',
): boolean {
  return staffRoles.some(
    role =>
      role === 'admin' || role === requiredRole || requiredRole === 'staff',
  );
}

export function buildRoutePath(
  route: RouteDefinition,
  params: Record<string, unknown> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
