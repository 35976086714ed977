import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createChordRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
