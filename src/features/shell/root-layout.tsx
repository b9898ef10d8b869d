import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ConfirmHost } from '@/components/confirm-host';
import { startData } from '@/features/data/start';
import { SystemTheme } from '@/theme/system-theme';

/** Screens draw their own headers, which wrap at large text sizes. */
const SCREEN_OPTIONS = { headerShown: false };

export function RootLayout(): ReactElement {
  useEffect(() => startData(), []);
  return (
    <SystemTheme>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <ConfirmHost />
    </SystemTheme>
  );
}
