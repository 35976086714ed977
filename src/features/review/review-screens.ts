// The review routes import one module, so that browsers download their code as one file.
export { EditSubmissionScreen } from './EditSubmissionScreen';
export { ReviewQueueScreen } from './ReviewQueueScreen';
export { ReviewSubmissionScreen } from './ReviewSubmissionScreen';
