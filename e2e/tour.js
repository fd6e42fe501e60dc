import { asStored, longHistory } from '../testing/records';

export const GAMES = ['Infinitive Quiz', 'Conjugation Quiz', 'Snap Game', 'Word Wall', 'Gapfill'];

/** Sets the browser's font size, as a learner with poor sight would. */
export async function enlargeText(page, scale) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * scale, fixed: 13 * scale },
  });
}

async function visitGame(learner, game, inspect) {
  await learner.settle();
  await inspect(game);
  await learner.answer(game, false);
  await inspect(`${game} missed`);
  await learner.quit();
}

/** Visits every screen and dialog, calling `inspect(name)` on each. */
export async function tour(learner, inspect) {
  const { page } = learner;
  const open = async (control, name) => {
    await control.click();
    await inspect(name);
  };

  await learner.launch(asStored(longHistory(160)));
  await learner.id('quick-start').waitFor();
  await inspect('Home');

  await learner.id('quick-start').click();
  await open(learner.button('Help'), 'Help');
  await learner.button('Got it').click();
  await open(learner.button('Quit round'), 'Quit dialog');
  await learner.button('Keep playing').click();
  await learner.play('++-++-++-+');
  await inspect('Results');
  await learner.button('Home').click();

  await open(learner.tile('Word Bank'), 'Word Bank');
  await open(page.getByRole('button', { name: /^Remove / }).first(), 'Word Bank toast');
  await learner.back();

  await open(learner.tile('Practice'), 'Practice Setup');
  for (const game of GAMES) {
    await page.getByRole('radio', { name: game }).click();
    await learner.button('Start').click();
    await visitGame(learner, game, inspect);
  }
  await learner.back();

  await open(learner.tile('Grammar Quizzes'), 'Quiz list');
  for (const quiz of ['Separable verbs', 'Picture quiz']) {
    await learner.tile(quiz).click();
    await visitGame(learner, quiz, inspect);
  }
  await learner.back();

  await open(learner.tile('Reference'), 'Verb List');
  await page.getByRole('searchbox').fill('zog sich an');
  await learner.text('Preterite').first().waitFor();
  await inspect('Search');
  await open(learner.id('verb-row').first(), 'Verb Detail');
  await learner.back();
  await learner.back();

  await open(learner.tile('Performance'), 'Performance');
  await open(page.getByRole('tab', { name: 'Trend' }), 'Trend');
  await learner.back();

  await open(learner.button('Settings'), 'Settings');
  await open(learner.button('Reset progress'), 'Reset dialog');

  await learner.launch({ 'gvp.wordBank': '[{' });
  await learner.button('Retry').waitFor();
  await inspect('Damaged data');
}
