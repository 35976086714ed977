export { SetlistEditorScreen as default } from '@/features/setlists/editor/SetlistEditorScreen';
