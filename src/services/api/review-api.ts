import type {
  Approval,
  Page,
  ReviewDetail,
  ReviewItem,
  ReviewQuery,
  Submission,
} from '@stuti/types';

/** For editors only. */
export interface ReviewApi {
  listItems(query?: ReviewQuery): Promise<Page<ReviewItem>>;
  getDetail(submissionId: string): Promise<ReviewDetail>;
  approveSubmission(submissionId: string, approval?: Approval): Promise<Submission>;
  rejectSubmission(submissionId: string, reason: string): Promise<Submission>;
  /** Dismisses the reports, so the setlist is listed again. */
  restoreSetlist(setlistId: string): Promise<void>;
  unpublishSetlist(setlistId: string): Promise<void>;
}
