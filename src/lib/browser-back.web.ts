let onBack: ((event: Event) => void) | undefined;

/** Listeners run in the order they were added, so call this before the router mounts. */
export function listenForBrowserBack(): void {
  addEventListener('popstate', (event) => onBack?.(event));
}

function askBeforeUnload(event: Event): void {
  event.preventDefault();
}

/**
 * A browser moves back before it tells the page, and the router then drops the screen without
 * asking. So this takes the event first, puts the entry back, and lets `ask` decide.
 * Returns a function that lifts the guard.
 */
export function guardBrowserBack(ask: (goBack: () => void) => void): () => void {
  const here = { state: history.state as unknown, url: location.href };

  addEventListener('beforeunload', askBeforeUnload);
  onBack = (event) => {
    event.stopImmediatePropagation();
    history.pushState(here.state, '', here.url);
    ask(() => history.back());
  };
  return () => {
    onBack = undefined;
    removeEventListener('beforeunload', askBeforeUnload);
  };
}
