import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createDownloadRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
