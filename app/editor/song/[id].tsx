import { createEditorRoute } from '@/features/shell/create-editor-route';

export default createEditorRoute(
  async () => (await import('@/features/shell/lazy-screens')).EditorSongScreen,
);
