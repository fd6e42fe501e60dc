import { verbs } from '../content/verbs';
import { asStored, attempts, bankEntry } from '../testing/records';
import { expect, test } from './fixtures';

async function practiseAufstehen(learner, pattern) {
  await learner.launch(
    asStored({ attempts: attempts('aufstehen', pattern), wordBank: [bankEntry('aufstehen')] }),
  );
  await learner.tile('Word Bank').click();
  await learner.button('Practise word bank').click();
  await learner.settle();
}

test('a miss teaches, and Results shows what it did to the score', async ({ learner }) => {
  await practiseAufstehen(learner, '+-+-');
  await expect(learner.text('ist aufgestanden')).toHaveAttribute('lang', 'de');
  await expect(learner.id('phrase')).not.toContainText('I get up');
  const picked = (await learner.options()).find((option) => option !== 'to get up');
  await learner.answer('Infinitive Quiz', false);

  const owner = verbs.find(({ english }) => english === picked).infinitive;
  await expect(learner.id('verdict')).toHaveText(
    `Not quite. aufstehen means “to get up”.“${picked}” is ${owner}.Wir stehen früh auf.We get up early.`,
  );
  await expect(learner.id('phrase')).toHaveText('ich stehe aufI get up');
  await expect(learner.id('standing')).toHaveText('Score 40% · 5 answers');
  await learner.next();
  await expect(learner.id('missed-row')).toContainText(
    `aufstehen · to get upYou chose “${picked}”50% → 40%`,
  );
  await learner.id('missed-row').click();
  await expect(learner.text('Past participle: aufgestanden')).toBeVisible();
});

test('Practise Missed asks the misses again, and is hidden without any', async ({ learner }) => {
  await learner.launch();
  await learner.id('quick-start').click();
  const asked = await learner.play('-+++-+++++');
  await learner.button('Practise Missed').click();
  expect((await learner.play('++')).sort()).toEqual([asked[0], asked[4]].sort());
  await expect(learner.button('Practise Missed')).toHaveCount(0);
  expect(await learner.stored('gvp.attempts.1')).toHaveLength(12);
});

test('a double tap gives one attempt, and a right answer moves on by itself', async ({
  learner,
}) => {
  await learner.launch();
  await learner.id('quick-start').click();
  await learner.settle();
  const [option] = await learner.tapsFor('Infinitive Quiz');
  await option.dblclick();
  await expect(learner.id('score-strip')).toContainText('2 of 10');
  expect(await learner.stored('gvp.attempts.1')).toHaveLength(1);
});

test('quitting asks first, also by reloading, and keeps the answers', async ({ learner, page }) => {
  await learner.launch();
  await learner.id('quick-start').click();
  await learner.answer();
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await learner.quit();
  await expect(learner.id('summary')).toContainText('1 / 236');
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width} points the grid never shifts and the correction is in view`, async ({
    learner,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await learner.launch();
    await learner.id('quick-start').click();
    await learner.settle();
    const boxes = () =>
      learner
        .id(/^option-|^next$/)
        .evaluateAll((all) => all.map((element) => element.getBoundingClientRect().toJSON()));
    const first = await boxes();
    await learner.play('----------', 'Infinitive Quiz', async () => {
      expect(await boxes()).toEqual(first);
      await expect(learner.id('verdict')).toBeInViewport({ ratio: 0.98 });
    });
  });
}

test('every meaning fits its button on the smallest screen', async ({ learner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await learner.launch();
  await learner.id('quick-start').click();
  const tooTall = await learner.id('option-0').evaluate(
    (button, meanings) =>
      meanings.filter((meaning) => {
        button.firstChild.textContent = meaning;
        return button.offsetHeight > 54;
      }),
    verbs.map(({ english }) => english),
  );
  expect(tooTall).toEqual([]);
});

test('with reduced motion nothing is animated, and the round still moves on', async ({
  learner,
  page,
}) => {
  await learner.launch();
  await learner.id('quick-start').click();
  for (const [reducedMotion, lines] of [
    ['no-preference', 1],
    ['reduce', 0],
  ]) {
    await page.emulateMedia({ reducedMotion });
    await learner.settle();
    await (await learner.tapsFor('Infinitive Quiz', false))[0].click();
    await expect(learner.id('next')).toBeEnabled();
    await expect(page.getByTestId('countdown')).toHaveCount(lines, { timeout: 2000 });
    await expect(learner.id('verdict')).toHaveCount(0, { timeout: 15_000 });
  }
});

test('fifty rounds in a row leave no screens, timers or sound players behind', async ({
  learner,
  page,
}) => {
  test.slow();
  await page.addInitScript(() => {
    const { setTimeout: start, clearTimeout: stop, Audio: Player } = window;
    Object.assign(window, { timers: new Set(), players: 0 });
    window.setTimeout = (work, ...rest) => {
      const id = start((...args) => window.timers.delete(id) && work(...args), ...rest);
      window.timers.add(id);
      return id;
    };
    window.clearTimeout = (id) => stop(id, window.timers.delete(id));
    window.Audio = function Audio(source) {
      window.players += 1;
      return new Player(source);
    };
  });
  const census = () =>
    page.evaluate(() => ({
      screens: document.querySelectorAll('h1').length,
      timers: window.timers.size,
      players: window.players,
    }));

  await practiseAufstehen(learner, '');
  for (let round = 1; round <= 50; round += 1) {
    await learner.play('+');
    if (round < 50) await learner.button('Replay').click();
  }
  // Home, Word Bank and Results; the two chimes.
  await expect.poll(census, { timeout: 2000 }).toEqual({ screens: 3, timers: 0, players: 2 });
});
