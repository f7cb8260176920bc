export { DocumentDetailScreen as default } from '@/components/detail/DocumentDetailScreen';
