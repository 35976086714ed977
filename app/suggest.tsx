export { SuggestScreen as default } from '@/features/submissions/suggest/SuggestScreen';
