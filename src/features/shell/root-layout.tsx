import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ConfirmHost } from '@/components/confirm-host';
import { loadLists, startData } from '@/features/data/start';
import { listenForBrowserBack } from '@/lib/browser-back';
import { SystemTheme } from '@/theme/system-theme';

// Before the first render, which then usually has the last dose in it already.
startData();
listenForBrowserBack();

/** Screens draw their own headers, which wrap at large text sizes. */
const SCREEN_OPTIONS = { headerShown: false };

export function RootLayout(): ReactElement {
  useEffect(() => void loadLists(), []);
  return (
    <SystemTheme>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <ConfirmHost />
    </SystemTheme>
  );
}
