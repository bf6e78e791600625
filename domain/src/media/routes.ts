import {z} from 'zod';
import type {RouteGroup} from '../api';
import {idSchema} from '../common';
import {MAX_IMAGE_BYTE_SIZE} from './limits';

export const mediaRoutes = {
  uploadImage: {
    summary:
      "Store a JPEG, PNG, WebP or HEIC image for the user or a guest's ticket",
    method: 'POST',
    path: '/media',
    access: 'ticket',
    upload: {maxByteSize: MAX_IMAGE_BYTE_SIZE},
    response: z.object({key: idSchema}),
  },
  getImage: {
    summary: 'Read an image as its uploader or as staff',
    method: 'GET',
    path: '/media/:key',
    access: 'ticket',
    params: z.object({key: idSchema}),
    response: 'file',
  },
} satisfies RouteGroup;
