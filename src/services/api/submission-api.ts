export interface SubmissionApi {}
