export { DisplayScreen as default } from '@/features/projector/display/DisplayScreen';
