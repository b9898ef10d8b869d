/** public/index.html holds the live region, since one added later is often not heard. */
export function announce(text: string): void {
  document.getElementById('announcer')?.replaceChildren(text);
}

/**
 * Browsers do not tell whether a screen reader is on. But a screen reader's click,
 * like the keyboard's, has a click count of 0.
 */
let wasPointerless = false;
addEventListener('pointerdown', () => (wasPointerless = false), true);
addEventListener('click', (event) => (wasPointerless = event.detail === 0), true);

export function needsMoreTime(): Promise<boolean> {
  return Promise.resolve(wasPointerless);
}
