import released from '../storage/fixtures/format-1.json';
import { attempt } from '../testing/records';
import { expect, test } from './fixtures';

const MESSAGE = 'Progress could not be loaded';

test('a full store shows the message, and Retry saves that answer once', async ({
  learner,
  page,
}) => {
  await learner.launch();
  await learner.id('quick-start').click();
  await learner.answer();
  await learner.next();
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await learner.settle();
  await (await learner.tapsFor('Infinitive Quiz', false))[0].click();
  await expect(learner.text('storage is full')).toBeVisible();
  await learner.button('Retry').click();
  await expect(learner.text(MESSAGE)).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await learner.button('Retry').click();
  await expect(learner.id('score-strip')).toContainText('Right 1 Wrong 12 of 10');
  expect(await learner.stored('gvp.attempts.1')).toMatchObject([
    { correct: true },
    { correct: false },
  ]);
  expect(await learner.stored('gvp.wordBank')).toHaveLength(2);
});

test('with storage failing, the reference works and the other screens offer Retry', async ({
  learner,
  page,
}) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('unavailable');
    };
  });
  await learner.launch();
  await expect(learner.text(MESSAGE)).toBeVisible();
  for (const screen of ['Practice', 'Grammar Quizzes', 'Performance', 'Word Bank', 'Settings']) {
    await learner.tile(screen).click();
    await expect(learner.button('Retry')).toBeVisible();
    await learner.back();
  }
  await learner.tile('Reference').click();
  await learner.tile('abfahren').click();
  await expect(page.getByRole('table')).toHaveCount(5);
});

const good = JSON.stringify(attempt('gehen', true));

for (const [kind, text, verbsMet] of [
  ['a truncated value', `[${good.slice(0, 40)}`, 0],
  ['JSON of the wrong shape', good, 0],
  ['a bad record', `[${good},{"verbId":3}]`, 1],
]) {
  test(`${kind} is explained, and can be set aside`, async ({ learner, page }) => {
    await learner.launch({ 'gvp.attempts.1': text });
    await expect(learner.text('Part of your saved answers cannot be read')).toBeVisible();
    await learner.button('Carry on without it').click();
    await expect(learner.id('summary')).toContainText(`${verbsMet} / 236`);
    expect(await page.evaluate(() => localStorage['gvp.damaged.attempts.1.1'])).toBe(text);
  });
}

test('a newer format is explained and left alone, and Reset stays reachable', async ({
  learner,
  page,
}) => {
  const stored = { 'gvp.format': '2', 'gvp.attempts.1': '{}' };
  await learner.launch(stored);
  await expect(learner.text('saved by a newer version')).toBeVisible();
  await learner.button('Retry').click();
  await learner.button('Settings').click();
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(stored);
  await learner.button('Reset progress').click();
  await learner.button('Reset').click();
  await learner.back();
  await expect(learner.id('quick-start')).toBeVisible();
});

test('what release 1.0.0 stored is shown', async ({ learner }) => {
  await learner.launch(released);
  await expect(learner.id('summary')).toContainText('236 / 236Answers right67%Days practised26');
  await expect(
    learner.text('Present, Konjunktiv II · Food & Drink, Travel & Holidays'),
  ).toBeVisible();
});
