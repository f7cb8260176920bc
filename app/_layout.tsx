export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

// Keeps the Library in the stack below a screen that a deep link opens.
export const unstable_settings = { anchor: '(drawer)' };
