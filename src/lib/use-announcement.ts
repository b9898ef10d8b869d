import { useEffect } from 'react';

import { announce } from './screen-reader';

const TYPING_PAUSE_MS = 700;

/** Speaks the text once it stops changing, so that no keystroke is talked over. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    const timer = text ? setTimeout(() => announce(text), TYPING_PAUSE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [text]);
}
