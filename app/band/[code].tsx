export { BandScreen as default } from '@/features/projector/band/BandScreen';
