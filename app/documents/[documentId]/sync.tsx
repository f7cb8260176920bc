export { SyncToWatchScreen as default } from '@/components/watch/sync/SyncToWatchScreen';
