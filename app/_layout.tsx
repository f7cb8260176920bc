export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

// Puts the Library under a screen that a deep link opens.
export const unstable_settings = { anchor: '(drawer)' };
