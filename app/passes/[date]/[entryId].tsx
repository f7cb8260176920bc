export { PassScreen as default } from '@/components/detail/codes/PassScreen';
