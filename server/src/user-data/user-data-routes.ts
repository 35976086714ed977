import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createUserDataRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
