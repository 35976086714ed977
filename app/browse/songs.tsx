export { CategorySongsScreen as default } from '@/features/browse/CategorySongsScreen';
