export { SecondWindowScreen as default } from '@/features/projector/display/SecondWindowScreen';
