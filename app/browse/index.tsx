export { CategoriesScreen as default } from '@/features/browse/CategoriesScreen';
