export { CommunitySetlistScreen as default } from '@/features/community/CommunitySetlistScreen';
