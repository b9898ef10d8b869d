import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirm } from './confirm';

function askToDiscard(onConfirm: () => void): void {
  confirm({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    onConfirm,
  });
}

/**
 * A browser moves back before it tells the page, and the router cannot undo that. So this takes
 * the event first, puts the entry back, and asks. Returns a function that stops it.
 */
function guardBrowser(onDiscard: () => void): () => void {
  const here = { state: history.state as unknown, url: location.href };
  const guard = new AbortController();
  const options = { capture: true, signal: guard.signal };

  function onBack(event: Event): void {
    event.stopImmediatePropagation();
    history.pushState(here.state, '', here.url);
    askToDiscard(() => {
      guard.abort();
      onDiscard();
      history.back();
    });
  }

  addEventListener('popstate', onBack, options);
  addEventListener('beforeunload', (event) => event.preventDefault(), options);
  return () => guard.abort();
}

/** Asks before a screen with unsaved changes is left: by a button, a gesture or a closing tab. */
export function useLeaveGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const isDiscarded = useRef(false);
  const stopGuarding = useRef(() => {});

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = (): void => {
      stopGuarding.current();
      navigation.dispatch(data.action);
    };
    if (isDiscarded.current) leave();
    else askToDiscard(leave);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    stopGuarding.current = guardBrowser(() => (isDiscarded.current = true));
    return stopGuarding.current;
  }, [hasChanges]);
}
