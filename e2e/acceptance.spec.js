import { findVerb } from '../content/verbs';
import { verbNamed } from '../testing/cells';
import { asStored, attempts, bankEntry, longHistory } from '../testing/records';
import { expect, test } from './fixtures';
import { GAMES } from './tour';

const ROUND = '++-+++-+++';

async function expectEmptyStates(learner) {
  await learner.tile('Performance').click();
  await expect(learner.text('Play a game to see your progress.')).toBeVisible();
  await learner.back();
  await learner.tile('Word Bank').click();
  await expect(learner.text('Verbs you meet in games appear here.')).toBeVisible();
}

async function openVerb(learner, typed) {
  await learner.tile('Reference').click();
  await learner.page.getByRole('searchbox').fill(typed);
  await learner.tile(typed).first().click();
}

test('1. Fresh install, no progress', async ({ learner }) => {
  await learner.launch();
  await expectEmptyStates(learner);
});

test('2. Search with umlauts', async ({ learner, page }) => {
  await learner.launch();
  await learner.tile('Reference').click();
  await page.getByRole('searchbox').pressSequentially('mochten');
  await expect.poll(learner.listedVerbs).toEqual(['mögen']);
  await expect(learner.id('verb-row')).toContainText('wir mochten · Preterite');
});

test('3. Verb tables', async ({ learner, page }) => {
  await learner.launch();
  await openVerb(learner, 'gehen');
  await expect(page.getByRole('table')).toHaveCount(5);
  await expect(page.getByRole('table', { name: 'Perfect' }).getByRole('row')).toHaveText([
    'ich bin gegangen',
    'du bist gegangen',
    'er/sie/es ist gegangen',
    'wir sind gegangen',
    'ihr seid gegangen',
    'sie/Sie sind gegangen',
  ]);
  await expect(learner.text('Auxiliary: sein')).toBeVisible();
});

test('4. Tense filter', async ({ learner, page }) => {
  await learner.launch();
  await learner.tile('Practice').click();
  for (const tense of ['Preterite', 'Present', 'Perfect']) await learner.tick(tense).click();
  await page.getByRole('radio', { name: 'Conjugation Quiz' }).click();
  await learner.button('Start').click();
  await learner.play(ROUND, 'Conjugation Quiz', () =>
    expect(learner.id('tense')).toHaveText('Preterite'),
  );
});

test('5. Topic filter', async ({ learner }) => {
  await learner.launch();
  await learner.tile('Practice').click();
  await learner.tick('Food & Drink').click();
  await learner.button('Start').click();
  for (const infinitive of await learner.play(ROUND))
    expect(verbNamed(infinitive).topicIds).toContain('food');
});

test('6. Gapfill errors', async ({ learner }) => {
  await learner.launch();
  await learner.startGame('Gapfill');
  await learner.settle();
  const keys = await learner.tapsFor('Gapfill');
  await learner.button('ß').click();
  await expect(learner.id('refused-key')).toHaveText('ß');
  for (const key of keys) await key.click();
  await expect(learner.id('verdict')).toContainText('Not quite.');
  await expect
    .poll(() => learner.stored('gvp.attempts.1'))
    .toMatchObject([{ game: 'gapfill', correct: false, errors: 1 }]);
});

test('7. Word Wall prefix order', async ({ learner, page }) => {
  const separable = ['aufstehen', 'anrufen', 'einkaufen', 'abholen'];
  await learner.launch(
    asStored({
      attempts: separable.flatMap((id) => attempts(id, '---')),
      settings: { selectedTenses: ['present'] },
    }),
  );
  await learner.tile('Practice').click();
  await page.getByRole('radio', { name: 'Word Wall' }).click();
  await learner.tick('Tricky verbs only').click();
  await learner.button('Start').click();
  await learner.settle();
  const [subject, stem, prefix] = await learner.wallChunks();
  const placed = page.getByRole('group', { name: 'Your phrase' }).getByRole('button');
  for (const chunk of [subject, stem, prefix]) await learner.wallTile(chunk).click();
  await placed.nth(1).click();
  await learner.wallTile(stem).click();
  await expect(placed).toHaveText([subject, prefix, stem]);
  await learner.button('Check').click();
  await expect(learner.id('verdict')).toContainText(`Not quite. ${subject} ${stem} ${prefix}`);
});

test('8. Trickiest list', async ({ learner, page }) => {
  await learner.launch(
    asStored({ wordBank: ['gehen', 'trinken', 'lesen'].map((id) => bankEntry(id)) }),
  );
  await learner.tile('Word Bank').click();
  await learner.button('Practise word bank').click();
  for (let round = 1; round <= 3; round += 1) {
    for (let item = 0; item < 3; item += 1) {
      await learner.settle();
      await learner.answer('Infinitive Quiz', (await learner.prompt()) !== 'trinken');
      await learner.next();
    }
    await learner.button(round < 3 ? 'Replay' : 'Home').click();
  }
  await learner.tile('Performance').click();
  await page.getByRole('tab', { name: 'Trickiest' }).click();
  expect(await learner.listedVerbs()).toEqual(['trinken', 'gehen', 'lesen']);
  await expect(learner.id('verb-row').first()).toHaveText(/to drink0%3 answers/);
});

test('9. Auto-add to word bank', async ({ learner, page }) => {
  await learner.launch();
  await learner.id('quick-start').click();
  const met = await learner.play(ROUND);
  await expect(learner.text('10 added to Word Bank')).toBeVisible();
  await page.reload();
  await expect(learner.id('summary')).toContainText(
    'Verbs met10 / 236Answers right80%Days practised1',
  );
  await expect(learner.text('2 to review')).toBeVisible();
  await learner.tile('Word Bank').click();
  await expect.poll(async () => (await learner.listedVerbs()).sort()).toEqual(met.sort());
});

test.describe('10. Offline', () => {
  test.beforeEach(async ({ learner, context }) => {
    await learner.launch();
    await learner.id('quick-start').waitFor();
    await context.setOffline(true);
  });

  for (const game of GAMES) {
    test(game, async ({ learner }) => {
      await learner.startGame(game);
      await learner.play(ROUND, game);
      const stored = await learner.stored('gvp.attempts.1');
      expect(stored.map(({ correct }) => (correct ? '+' : '-')).join('')).toBe(ROUND);
      expect(stored.every(({ verbId }) => findVerb(verbId))).toBe(true);
      expect(await learner.stored('gvp.wordBank')).toHaveLength(10);
    });
  }

  test('a grammar quiz', async ({ learner }) => {
    await learner.tile('Grammar Quizzes').click();
    await learner.tile('Modal verbs').click();
    await learner.play(ROUND, 'quiz');
    await learner.button('Practise Missed').click();
    await learner.play('++', 'quiz');
    await learner.button('Home').click();
    await learner.tile('Grammar Quizzes').click();
    await expect(learner.tile('Modal verbs')).toContainText('Best: 8 / 10');
    expect(await learner.stored('gvp.attempts.1')).toBeNull();
  });

  test('the picture quiz', async ({ learner }) => {
    await learner.tile('Grammar Quizzes').click();
    await learner.tile('Picture quiz').click();
    await learner.play(ROUND, 'quiz', () =>
      expect(learner.id('picture').locator('img')).toHaveJSProperty('naturalWidth', 320),
    );
  });
});

test('11. Reset progress', async ({ learner, page }) => {
  await learner.launch(asStored({ ...longHistory(600), settings: { roundLength: 20 } }));
  await learner.button('Settings').click();
  await learner.button('Reset progress').click();
  await learner.button('Cancel').click();
  expect(await learner.stored('gvp.attempts.2')).toHaveLength(100);
  await learner.button('Reset progress').click();
  await learner.button('Reset').click();
  await expect(learner.text('Your progress has been reset.')).toBeVisible();
  await learner.back();
  await expectEmptyStates(learner);
  await page.reload();
  await expect(learner.id('quick-start')).toContainText('Play 20 verbs');
  await expectEmptyStates(learner);
});

test('12. Last tense', async ({ learner, page }) => {
  await learner.launch();
  await learner.button('Settings').click();
  await learner.tick('Perfect').click();
  await learner.tick('Present').click();
  await expect(page.getByRole('alert')).toHaveText('At least one tense must stay ticked.');
  await expect(learner.tick('Present')).toBeChecked();
  await expect(learner.tick('Perfect')).not.toBeChecked();
});
