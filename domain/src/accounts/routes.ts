import {z} from 'zod';
import type {RouteGroup} from '../api';
import {emptyResponseSchema, idSchema} from '../common';
import {accountExportSchema} from './accountExport';
import {deletionPreviewSchema} from './deletionPreview';

export const accountRoutes = {
  exportAccount: {
    summary: "Get all of the user's records",
    method: 'GET',
    path: '/me/export',
    access: 'user',
    download: {contentType: 'application/json'},
    response: accountExportSchema,
  },
  getExportedImage: {
    summary: 'Read an image through the signed address that an export lists',
    method: 'GET',
    path: '/exported-images/:key',
    access: 'public',
    params: z.object({key: idSchema}),
    query: z.object({signature: z.string().max(100)}),
    response: 'file',
  },
  previewDeletion: {
    summary: 'Get the money and shared lists that deletion would affect',
    method: 'GET',
    path: '/me/deletion',
    access: 'user',
    response: deletionPreviewSchema,
  },
  deleteAccount: {
    summary: 'Delete the account and forfeit its balance',
    method: 'DELETE',
    path: '/me',
    access: 'user',
    response: emptyResponseSchema,
  },
  getServerVersion: {
    summary: "Get the server's version",
    method: 'GET',
    path: '/version',
    access: 'public',
    response: z.object({version: z.string()}),
  },
} satisfies RouteGroup;
