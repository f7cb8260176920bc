export { LicensesScreen as default } from '@/components/settings/LicensesScreen';
