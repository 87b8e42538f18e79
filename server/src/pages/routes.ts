import { Router } from 'express';
import type { Context } from '../dependencies.js';

export function createPageRouter(context: Context): Router {
  void context;
  return Router();
}
