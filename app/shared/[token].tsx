export { LinkedSetlistScreen as default } from '@/features/community/LinkedSetlistScreen';
