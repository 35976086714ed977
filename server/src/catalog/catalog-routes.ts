import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createCatalogRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
