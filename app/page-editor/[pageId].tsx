export { PageEditorScreen as default } from '@/components/page-editor/PageEditorScreen';
