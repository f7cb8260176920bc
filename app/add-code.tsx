export { AddCodeScreen as default } from '@/components/add-code/AddCodeScreen';
