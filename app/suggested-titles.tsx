export { SuggestedTitlesScreen as default } from '@/components/titles/SuggestedTitlesScreen';
