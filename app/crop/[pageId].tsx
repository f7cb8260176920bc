export { CropScreen as default } from '@/components/crop/CropScreen';
