import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { useAnnouncement } from '@/lib/use-announcement';

const isWeb = Platform.OS === 'web';

/** Content that a screen reader says as one phrase, in other words than those shown. */
export function Spoken({ label, ...props }: ViewProps & { label: string }): ReactElement {
  // "img" is the one ARIA role whose label replaces its content in every screen reader.
  return <View accessible role={isWeb ? 'img' : undefined} aria-label={label} {...props} />;
}

interface AlertProps extends ViewProps {
  message: string;
  children: ReactNode;
}

/** Holds a message that is announced when it appears. Browsers do that for an alert themselves. */
export function Alert({ message, ...props }: AlertProps): ReactElement {
  useAnnouncement(isWeb ? null : message);
  return <View role={isWeb ? 'alert' : undefined} {...props} />;
}
