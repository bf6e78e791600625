import {Router} from 'express';
import type {ServerContext} from '../../context';

export function createInvitePages(_context: ServerContext): Router {
  return Router();
}
