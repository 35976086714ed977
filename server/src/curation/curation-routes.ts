import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createCurationRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
