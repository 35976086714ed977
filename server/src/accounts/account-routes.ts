import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createAccountRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
