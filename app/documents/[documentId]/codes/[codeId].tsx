export { CodeScreen as default } from '@/components/detail/codes/CodeScreen';
