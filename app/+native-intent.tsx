export { redirectSystemPath } from '@/lib/navigation/redirectSystemPath';
