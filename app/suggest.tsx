import { createLazyRoute } from '@/features/shell/create-lazy-route';

export default createLazyRoute(
  async () => (await import('@/features/shell/lazy-screens')).SuggestScreen,
);
