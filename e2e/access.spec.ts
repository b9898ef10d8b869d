import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './app';
import { tour } from './tour';
import { entries } from '../test/records';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Lists text that is cut off or overlaps, and controls too small or out of reach. */
function layoutFaults() {
  const root = document.querySelector('[role=dialog]') ?? document.getElementById('root');
  const isShown = (element) => element.checkVisibility({ visibilityProperty: true });
  const faults = [];

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, data } = walker.currentNode;
    // Icons are characters from Unicode's private area.
    if (!/[^\s\ue000-\uf8ff]/.test(data) || !isShown(element)) continue;
    const boxes = [...data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      return [...range.getClientRects()];
    });
    let scroller = element;
    while (
      scroller !== root &&
      getComputedStyle(scroller).overflowY !== 'auto' &&
      getComputedStyle(scroller).position !== 'sticky'
    ) {
      scroller = scroller.parentElement;
    }
    const holder = (
      element.closest('button, [role=radio], [role=tab]') ?? document.body
    ).getBoundingClientRect();
    for (const box of boxes) {
      if (box.left < holder.left - 1 || box.right > holder.right + 1)
        faults.push(`cut off: ${data}`);
      texts.push({ element, data, box, scroller });
    }
  }
  for (const [index, a] of texts.entries()) {
    for (const b of texts.slice(index + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (a.scroller === b.scroller && a.element !== b.element && across > 2 && down > 4)
        faults.push(`overlap: ${a.data} / ${b.data}`);
    }
  }

  for (const control of [
    ...root.querySelectorAll('button, [role=radio], [role=tab], input, textarea'),
  ].filter(isShown)) {
    const name = control.getAttribute('aria-label');
    control.scrollIntoView({ block: 'end' });
    const { left, bottom, width, height } = control.getBoundingClientRect();
    const isReached = control.contains(document.elementFromPoint(left + width / 2, bottom - 16));
    if (control.inputMode === 'decimal' && control.scrollWidth > control.clientWidth)
      faults.push(`digits hidden: ${name}`);
    if (!name) faults.push(`no label: ${control.outerHTML}`);
    if (Math.min(width, height) < 47.5) faults.push(`too small: ${name}`);
    if (!isReached && !control.disabled) faults.push(`out of reach: ${name}`);
  }
  for (const element of root.querySelectorAll('*')) element.scrollTop = 0;
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no WCAG 2.2 A or AA violation anywhere, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tour(app, async (state) => {
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_A_AND_AA).analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          state,
        )
        .toEqual([]);
    });
  });
}

for (const scale of [1, 1.25, 2, 3.6]) {
  test(`nothing is clipped, overlapping or out of reach, 320 wide at ${scale} times the text`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });
    const look = async (state) =>
      expect.soft
        .poll(() => page.evaluate(layoutFaults), { message: state, timeout: 2000 })
        .toEqual([]);
    await tour(app, look, () => app.enlargeText(scale));
  });
}

test('check 11: accessibility', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await app.enlargeText(3.6);
  await app.mix();
  await expect(app.text('Target amount')).toHaveCSS('font-size', '50.4px');
  await expect(page.locator('#announcer')).toHaveText(
    'Part A, 4 millilitres. Water, 1996 millilitres. Total, 2000 millilitres',
  );
  await expect(page.getByRole('main')).toMatchAriaSnapshot(`
    - heading "Calculate"
    - button "Settings"
    - button "Hyponex Original 6-10-5. Choose a fertilizer"
    - img "Add 4 millilitres"
    - img "Part A, 4 millilitres"
    - img "Water, 1996 millilitres"
    - img "Total, 2000 millilitres"
    - textbox "Target amount in millilitres"
    - radiogroup "Unit":
      - radio "ml, millilitres" [checked]
      - radio "L, litres"
    - radiogroup "Batch size":
      - radio "2 L" [checked]
    - radiogroup "Type":
      - radio "Single" [checked]
    - textbox "Ratio"
    - button "From label"
    - radiogroup "Strength":
      - radio "Full strength" [checked]
    - button "Save to history"
  `);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});

test('the theme follows the system live, and is dark before any script runs', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await expect(page.getByRole('heading')).toHaveCSS('color', 'rgb(23, 33, 26)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading')).toHaveCSS('color', 'rgb(233, 240, 234)');
  await page.route('**/*.js', (route) => route.abort());
  await page.goto(server.url);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(16, 21, 18)');
});

test('everything works by keyboard, and dialogs hold focus and give it back', async ({
  app,
  page,
}) => {
  const focused = page.locator(':focus');
  async function tabTo(locator) {
    await locator.waitFor();
    for (
      let presses = 0;
      !(await locator.evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      expect(presses).toBeLessThan(40);
      await page.keyboard.press('Tab');
      expect(
        await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]') !== null),
      ).toBe(false);
    }
  }
  async function press(locator, key = 'Enter') {
    await tabTo(locator);
    await expect(focused).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press(key);
  }
  async function expectHeld() {
    for (let presses = 0; presses < 30; presses += 1) {
      await page.keyboard.press('Tab');
      await expect(app.dialog.locator(':focus')).toHaveCount(1);
    }
    await page.keyboard.press('Escape');
  }

  await app.open();
  await press(app.id('fertilizer-chip'));
  await press(app.button(/^Hyponex/));
  await press(app.radio('1 L'), 'Space');
  await page.keyboard.press('ArrowRight');
  await expect(app.id('dose')).toHaveText('4.0 ml');

  await press(app.id('label-open'));
  await app.dialog.waitFor();
  await expectHeld();
  await expect(app.id('label-open')).toBeFocused();

  await press(app.id('save-to-history'));
  await press(page.getByRole('tab', { name: 'History' }), 'Space');
  await press(app.button('Clear all'));
  await expectHeld();
  await expect(app.button('Clear all')).toBeFocused();

  await press(app.button(/^Delete Hyponex/));
  await page.waitForTimeout(5500);
  await press(app.button('Undo'));
  await expect(app.id('history-row')).toHaveCount(1);
});

test('undo waits for a keyboard user even when deleting is the first thing they do', async ({
  app,
  page,
}) => {
  await app.openWith({ history: entries(1) }, 'history');
  await app.button(/^Delete Manual/).press('Enter');
  await expect(app.button('Dismiss')).toBeVisible();
  await page.waitForTimeout(5500);
  await expect(app.button('Undo')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation when data or a screen cannot be opened, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    async function expectClean(locator) {
      await locator.waitFor();
      expect((await new AxeBuilder({ page }).withTags(WCAG_A_AND_AA).analyze()).violations).toEqual(
        [],
      );
    }
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key === 'dilution.presets') throw new Error('Unreadable');
        return getItem.call(this, key);
      };
    });
    await app.openWith({ history: '{"schemaVersion":2}' });
    await app.button('Retry reading fertilizers').waitFor();
    await expectClean(app.text(/^A newer version of this app saved your history/));

    await page.route('**/history-screen-*', (route) => route.abort());
    await app.tab('History');
    await expectClean(app.button('Restart the app'));

    await app.open('404.html');
    await expectClean(app.button('Go to Calculate'));
  });
}
