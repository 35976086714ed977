export { PresenterScreen as default } from '@/features/projector/presenter/PresenterScreen';
