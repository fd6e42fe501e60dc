import { screen } from '@testing-library/react-native';
import * as trend from './progress/trend';
import { DEFAULT_SETTINGS } from './storage/format';
import { createMemoryRepository } from './storage/memoryRepository';
import { answer, launch, startQuiz, tap, tapButton } from './testing/phone';
import { attempt, attempts, bankEntry } from './testing/records';

const withData = (data) => launch(createMemoryRepository(data));

describe('the word bank', () => {
  const practiseGehen = async (settings) => {
    const repository = await withData({
      wordBank: [bankEntry('gehen')],
      settings: { ...DEFAULT_SETTINGS, ...settings },
    });
    await tapButton(/Word Bank/);
    await tapButton('Practise word bank');
    return repository;
  };

  test('an answered verb keeps the entry it had', async () => {
    const repository = await practiseGehen();
    await answer(true);
    expect(await repository.getWordBank()).toEqual([bankEntry('gehen')]);
  });

  test('a removal holds for its round, and a later game adds the verb again', async () => {
    const repository = await practiseGehen();
    await tapButton('Remove from Word Bank');
    await answer(true);
    await tapButton('Next');
    expect(await repository.getWordBank()).toEqual([]);
    await tapButton('Replay');
    await answer(true);
    expect(await repository.getWordBank()).toMatchObject([{ verbId: 'gehen', source: 'auto' }]);
  });

  test('with auto-add off, only the bookmark adds a verb', async () => {
    const repository = await withData({
      settings: { ...DEFAULT_SETTINGS, autoAddWordBank: false },
    });
    await startQuiz();
    await answer(false);
    expect(await repository.getWordBank()).toEqual([]);
    await tapButton('Add to Word Bank');
    expect(await repository.getWordBank()).toMatchObject([{ source: 'manual' }]);
  });
});

test('records of an unknown verb or topic are kept and ignored', async () => {
  const repository = await withData({
    attempts: attempts('schnabulieren', '---'),
    wordBank: [bankEntry('schnabulieren')],
    settings: { ...DEFAULT_SETTINGS, selectedTopicIds: ['space'] },
  });
  expect(screen.getByText('0 / 236')).toBeVisible();
  expect(screen.getByText('0 verbs saved')).toBeVisible();
  await startQuiz();
  await answer(true);
  expect(await repository.listAttempts()).toHaveLength(4);
  expect(await repository.getWordBank()).toHaveLength(2);
});

test('a failed open shows its message until Retry succeeds', async () => {
  const repository = Object.assign(createMemoryRepository(), { failure: new Error('locked') });
  await launch(repository);
  await tapButton('Retry');
  expect(screen.getByText('Progress could not be loaded')).toBeVisible();
  repository.failure = null;
  await tapButton('Retry');
  expect(screen.getByTestId('quick-start')).toBeVisible();
});

test('Retry finishes a reset that failed', async () => {
  const repository = await withData({ attempts: attempts('gehen', '+++') });
  await tapButton('Settings');
  repository.failure = new Error('locked');
  await tapButton('Reset progress');
  await tapButton('Reset');
  expect(screen.getByText('The reset did not finish. Tap Retry.')).toBeVisible();
  repository.failure = null;
  await tapButton('Retry');
  expect(await repository.listAttempts()).toEqual([]);
});

test('a reset during the first load is carried out at once', async () => {
  const repository = createMemoryRepository({ attempts: attempts('gehen', '+++') });
  jest.spyOn(repository, 'listAttempts').mockReturnValueOnce(new Promise(() => {}));
  await launch(repository);
  await tapButton('Settings');
  await tapButton('Reset progress');
  await tapButton('Reset');
  expect(screen.getByText('Your progress has been reset.')).toBeVisible();
  expect(await repository.listAttempts()).toEqual([]);
});

test('a reset keeps a change of settings that had not been saved', async () => {
  const repository = await launch();
  await tapButton('Settings');
  repository.failure = new Error('full');
  await tap(screen.getByRole('checkbox', { name: /^Sound/ }));
  repository.failure = null;
  await tapButton('Reset progress');
  await tapButton('Reset');
  expect(await repository.getSettings()).toMatchObject({ soundOn: false });
});

test('a failed save leaves the covered Practice Setup as it was', async () => {
  const repository = await launch();
  await tapButton(/Practice/);
  await tap(screen.getByRole('radio', { name: /^Snap Game/ }));
  await tapButton('Start');
  repository.failure = new Error('full');
  await tapButton('Match');
  repository.failure = null;
  await tapButton('Retry');
  await tapButton('Quit round');
  await tapButton('Quit');
  expect(screen.getByRole('radio', { name: /^Snap Game/ })).toBeChecked();
});

test('a tense is ticked through its whole row', async () => {
  const repository = await launch();
  await tapButton('Settings');
  await tap(screen.getByRole('checkbox', { name: /^Future/, checked: false }));
  expect((await repository.getSettings()).selectedTenses).toEqual(['present', 'perfect', 'future']);
});

test('a screen that fails to draw offers a way Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(trend, 'trendOf').mockImplementation(() => {
    throw new Error('broken');
  });
  await withData({ attempts: [attempt('gehen', true)] });
  await tapButton(/Performance/);
  expect(screen.getByText(/This screen could not be shown/)).toBeVisible();
  await tapButton('Home');
  expect(screen.getByText('1 / 236')).toBeVisible();
});
