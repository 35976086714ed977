import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createSubmissionRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
