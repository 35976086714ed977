export { JoinScreen as default } from '@/features/projector/JoinScreen';
