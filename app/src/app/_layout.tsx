export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

// A deep link gets the tabs beneath it, so that "back" leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };
