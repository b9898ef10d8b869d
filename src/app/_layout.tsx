export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
