import {Router} from 'express';
import type {ServerContext} from '../../context';

export function createDeletionPages(_context: ServerContext): Router {
  return Router();
}
