import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { confirm } from './confirm';

/** Asks before a screen with unsaved changes is left: by a button, a gesture or a closing tab. */
export function useLeaveGuard(hasChanges: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasChanges, ({ data }) =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}
