export { RecoveryScreen as default } from '@/components/recovery/RecoveryScreen';
