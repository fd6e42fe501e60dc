import { asStored, attempts, bankEntry, longHistory } from '../testing/records';
import { expect, test } from './fixtures';

const SOME_PROGRESS = asStored({
  attempts: Object.entries({
    essen: '---',
    gehen: '+--',
    zahlen: '++-',
    kaufen: '+++',
    lesen: '+-',
  }).flatMap(([id, pattern]) => attempts(id, pattern)),
  wordBank: ['zahlen', 'lesen', 'gehen'].map((id, day) =>
    bankEntry(id, `2027-01-0${day + 1}T09:00:00+01:00`),
  ),
});

async function scrollToLastVerb(learner) {
  await learner.id('verb-row').first().hover();
  await expect(async () => {
    await learner.page.mouse.wheel(0, 1500);
    await expect(learner.tile('zurückkommen')).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [100], timeout: 60_000 });
}

test.describe('Practice Setup', () => {
  test('tenses, topics and length are remembered, and Home plays with them', async ({
    learner,
    page,
  }) => {
    await learner.launch();
    await learner.tile('Practice').click();
    await expect(learner.text('The Infinitive Quiz ignores tenses.')).toBeVisible();
    await expect(learner.tick('Tricky verbs only')).toBeDisabled();
    await learner.tick('Future').click();
    await learner.tick('Work').click();
    await page.getByRole('radio', { name: '20 items' }).click();
    await page.reload();
    await expect(learner.text('Present, Perfect, Future · Work')).toBeVisible();
    await learner.id('quick-start').click();
    await expect(learner.id('score-strip')).toContainText('1 of 20');
  });

  test('a small pool gives a shorter round, and one under four says why it cannot start', async ({
    learner,
  }) => {
    await learner.launch(SOME_PROGRESS);
    await learner.tile('Practice').click();
    await learner.tick('Tricky verbs only').click();
    await learner.tick('Body & Health').click();
    await expect(learner.text('and a round needs 4')).toBeVisible();
    await expect(learner.button('Start')).toBeDisabled();
    await learner.tick('Body & Health').click();
    await expect(learner.text('4 verbs in the pool, so this round has 4 items.')).toBeVisible();
    await learner.button('Start').click();
    expect((await learner.play('++++')).sort()).toEqual(['essen', 'gehen', 'kaufen', 'zahlen']);
  });
});

test.describe('Word Bank', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ learner }) => {
    await learner.launch(SOME_PROGRESS);
    await learner.tile('Word Bank').click();
  });

  test('shows scores, in three orders', async ({ learner, page }) => {
    await expect(learner.id('verb-row')).toHaveText([
      'gehento go33%3 answers',
      /^zahlen.*67%3 answers/,
      'lesento read—2 of 3 answers',
    ]);
    await page.getByRole('radio', { name: 'A–Z' }).click();
    expect(await learner.listedVerbs()).toEqual(['gehen', 'lesen', 'zahlen']);
    await learner.button('Remove lesen').click();
    await learner.button('Undo').click();
    await page.getByRole('radio', { name: 'Newest' }).click();
    expect(await learner.listedVerbs()).toEqual(['gehen', 'lesen', 'zahlen']);
  });

  async function dragWithMouse(page, points) {
    await page.mouse.move(points[0].x, points[0].y);
    await page.mouse.down();
    for (const { x, y } of points) await page.mouse.move(x, y);
    await page.mouse.up();
  }

  async function dragWithFinger(page, points) {
    const devTools = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', [points[0]]);
    for (const point of points) await touch('touchMove', [point]);
    await touch('touchEnd', []);
  }

  for (const drag of [dragWithFinger, dragWithMouse]) {
    test(`a swipe removes a verb, and Undo restores it whole: ${drag.name}`, async ({
      learner,
      page,
    }) => {
      const { y, height } = await learner.id('verb-row').nth(1).boundingBox();
      await drag(
        page,
        Array.from({ length: 12 }, (_, step) => ({ x: 290 - 20 * step, y: y + height / 2 })),
      );
      await expect.poll(learner.listedVerbs).toEqual(['gehen', 'lesen']);
      await learner.button('Undo').click();
      await expect.poll(() => learner.stored('gvp.wordBank')).toContainEqual(bankEntry('zahlen'));
      expect(await learner.listedVerbs()).toEqual(['gehen', 'zahlen', 'lesen']);
    });
  }
});

test('Verb List filters by topic and text, and its empty state clears both', async ({
  learner,
  page,
}) => {
  await learner.launch();
  await learner.tile('Reference').click();
  await learner.tick('Food & Drink').click();
  await page.getByRole('searchbox').fill('<b>');
  await expect(learner.text('No verbs match')).toBeVisible();
  await page.getByRole('searchbox').fill('trank');
  await expect.poll(learner.listedVerbs).toEqual(['trinken']);
  await page.getByRole('searchbox').fill('flog');
  await learner.button('Clear filters').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await scrollToLastVerb(learner);
});

test('a full Word Bank scrolls to its end after sorting', async ({ learner, page }) => {
  await learner.launch(asStored(longHistory(5000)));
  await learner.tile('Word Bank').click();
  await page.getByRole('radio', { name: 'A–Z' }).click();
  await scrollToLastVerb(learner);
});

test('Verb Detail toggles the word bank and practises its one verb', async ({ learner }) => {
  await learner.launch(SOME_PROGRESS);
  await learner.tile('Performance').click();
  await learner.tile('kaufen').click();
  await expect(learner.id('standing')).toHaveText('Score 100% · 3 answers');
  await learner.button('Add to Word Bank').click();
  await expect
    .poll(() => learner.stored('gvp.wordBank'))
    .toContainEqual(expect.objectContaining({ verbId: 'kaufen', source: 'manual' }));
  await learner.button('Practise this verb').click();
  expect(await learner.answer('Conjugation Quiz', false)).toMatch(/buy|bought/);
  await learner.quit();
  await expect(learner.id('standing')).toHaveText('Score 75% · 4 answers');
});

test('Practise trickiest is a Conjugation Quiz on the scored verbs', async ({ learner }) => {
  await learner.launch(SOME_PROGRESS);
  await learner.tile('Performance').click();
  await learner.button('Practise trickiest').click();
  await learner.play('++++++++++', 'Conjugation Quiz');
  const played = (await learner.stored('gvp.attempts.1')).filter(
    ({ game }) => game === 'conjugation',
  );
  expect(new Set(played.map(({ verbId }) => verbId))).toEqual(
    new Set(['essen', 'gehen', 'zahlen', 'kaufen']),
  );
});
