import type { SubmissionApi } from '../api/submission-api';
import type { HttpClient } from './http-client';

export function createSubmissionClient(_http: HttpClient): SubmissionApi {
  return {};
}
