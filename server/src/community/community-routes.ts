import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createCommunityRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
