export { WatchItemsScreen as default } from '@/components/watch/items/WatchItemsScreen';
