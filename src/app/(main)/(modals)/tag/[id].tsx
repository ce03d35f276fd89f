export { TagEditorScreen as default } from '@/features/tags/tag-editor-screen';
