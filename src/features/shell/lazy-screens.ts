// Every lazy route imports this one module, because the bundler moves any code that two lazy
// modules share into the first load.
export { EditSubmissionScreen } from '@/features/review/EditSubmissionScreen';
export { ReviewQueueScreen } from '@/features/review/ReviewQueueScreen';
export { ReviewSubmissionScreen } from '@/features/review/ReviewSubmissionScreen';
export { ContributeScreen } from '@/features/submissions/contribute/ContributeScreen';
export { SubmissionsScreen } from '@/features/submissions/SubmissionsScreen';
export { SuggestScreen } from '@/features/submissions/suggest/SuggestScreen';
export { DuplicatesScreen } from '@/features/curation/duplicates/DuplicatesScreen';
export { ExportScreen } from '@/features/curation/export/ExportScreen';
export { BatchScreen } from '@/features/curation/import/BatchScreen';
export { ImportScreen } from '@/features/curation/import/ImportScreen';
export { EditorSongScreen } from '@/features/curation/song/EditorSongScreen';
export { EditSongScreen } from '@/features/curation/song/EditSongScreen';
export { HiddenSongsScreen } from '@/features/curation/song/HiddenSongsScreen';
