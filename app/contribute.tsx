export { ContributeScreen as default } from '@/features/submissions/contribute/ContributeScreen';
