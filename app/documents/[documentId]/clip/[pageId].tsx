export { ClipScreen as default } from '@/components/watch/clip/ClipScreen';
