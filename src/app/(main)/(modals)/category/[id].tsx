export { CategoryEditorScreen as default } from '@/features/categories/category-editor-screen';
