export { DocumentInfoScreen as default } from '@/components/document-info/DocumentInfoScreen';
