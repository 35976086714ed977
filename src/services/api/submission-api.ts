import type {
  Contribution,
  ContributionInput,
  LookupQuery,
  LookupResult,
  Page,
  Submission,
  Suggestion,
  SuggestionInput,
} from '@stuti/types';

export interface SubmissionApi {
  lookUpSong(query: LookupQuery): Promise<LookupResult>;
  createSuggestion(input: SuggestionInput): Promise<Suggestion>;
  createContribution(input: ContributionInput): Promise<Contribution>;
  /** The member's own suggestions and contributions, newest first. */
  listSubmissions(page?: number): Promise<Page<Submission>>;
  listSuggestions(page?: number): Promise<Page<Suggestion>>;
  getContribution(id: string): Promise<Contribution>;
  withdrawSubmission(id: string): Promise<Submission>;
}
