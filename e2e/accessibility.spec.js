import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { enlargeText, tour } from './tour';

// Runs in the page: small targets, text cut off at a side, and words broken across lines.
function layoutFaults() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const faults = [];
  for (const control of document.querySelectorAll(
    'button, label, [role=radio], [role=tab], [role=checkbox], [role=searchbox]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < 44)
      faults.push(`small: ${control.textContent}`);
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    // Topic chips scroll sideways.
    if (!isShown(node.parentElement) || node.parentElement.closest('[role=checkbox]')) continue;
    for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) faults.push(`broken: ${word}`);
      if (left < 0 || right > innerWidth) faults.push(`cut off: ${word}`);
    }
  }
  return faults;
}

test('axe-core finds no serious fault on any screen', async ({ learner, page }) => {
  test.slow();
  await tour(learner, async (screen) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        screen,
      )
      .toEqual([]);
  });
});

for (const [width, height, textScale] of [
  [390, 844, 1],
  [320, 568, 1],
  [320, 568, 2],
]) {
  test(`at ${width}×${height} with text at ${textScale * 100}%, nothing is small or cut off`, async ({
    learner,
    page,
  }) => {
    // A fixed draw: which words are on screen decides what is checked.
    await page.addInitScript({ path: require.resolve('seedrandom/seedrandom.min.js') });
    await page.addInitScript(() => void Math.seedrandom('layout'));
    await page.setViewportSize({ width, height });
    await enlargeText(page, textScale);
    await tour(learner, async (screen) => {
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
    });
  });
}
