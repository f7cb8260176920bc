export { TrashScreen as default } from '@/components/trash/TrashScreen';
