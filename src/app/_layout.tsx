export { RootLayout as default } from '@/features/shell/root-layout';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
