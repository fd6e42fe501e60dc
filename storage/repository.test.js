import { findQuiz } from '../content/quizzes';
import { findVerb } from '../content/verbs';
import { standingOf } from '../progress/scores';
import { summarise } from '../progress/summary';
import { createFakeStore } from '../testing/fakeStore';
import { asStored, attempt, attempts, longHistory } from '../testing/records';
import { DamagedDataError, NewerFormatError, SlowStoreError } from './errors';
import released from './fixtures/format-1.json';
import { DEFAULT_SETTINGS } from './format';
import { createRepository } from './repository';

function open(stored) {
  const store = createFakeStore(stored);
  return {
    store,
    repository: createRepository(store),
    contents: () => Object.fromEntries(store.values),
  };
}

describe('pages', () => {
  test('attempts continue under the next key every 500, in order past page 9', async () => {
    const history = longHistory(4999);
    const { repository, contents } = open(asStored(history));
    const more = attempts('gehen', '+-');
    for (const answer of more) await repository.addAttempt(answer);
    expect(JSON.parse(contents()['gvp.attempts.10'])).toHaveLength(500);
    expect(JSON.parse(contents()['gvp.attempts.11'])).toEqual([more[1]]);
    expect(await repository.listAttempts()).toEqual([...history.attempts, ...more]);
  });

  test('with 100,000 answers, one more touches only the last page, and no page passes 200 kB', async () => {
    const { store, repository } = open(asStored(longHistory(100_250)));
    const calls = [jest.spyOn(store, 'getItem'), jest.spyOn(store, 'setItem')];
    await repository.addAttempt(attempt('gehen', true));
    const touched = calls.flatMap((spy) => spy.mock.calls.map(([key]) => key));
    expect(new Set(touched)).toEqual(new Set(['gvp.format', 'gvp.attempts.201']));
    expect(Math.max(...[...store.values.values()].map(({ length }) => length))).toBeLessThan(
      200_000,
    );
  });

  test('two open copies of the app do not overwrite each other’s pages', async () => {
    const { store, repository } = open(asStored(longHistory(499)));
    const other = createRepository(store);
    for (const writer of [repository, other, repository])
      await writer.addAttempt(attempt('gehen', true));
    expect(await other.listAttempts()).toHaveLength(502);
  });
});

describe('a value that cannot be read', () => {
  const good = attempt('gehen', true);
  const addOne = (repository) => repository.addAttempt(attempt('sein', true));

  test.each([
    ['truncated', 'gvp.attempts.1', JSON.stringify([good]).slice(0, -9), addOne, []],
    ['of the wrong shape', 'gvp.attempts.1', '{"a":1}', addOne, []],
    ['null', 'gvp.attempts.1', 'null', addOne, []],
    [
      'with a bad record',
      'gvp.attempts.1',
      JSON.stringify([good, { id: 7 }, null]),
      addOne,
      [good],
    ],
    ['an empty text', 'gvp.wordBank', '', (repository) => repository.removeWordBank('sein'), []],
    [
      'settings without tenses',
      'gvp.settings',
      JSON.stringify({ ...DEFAULT_SETTINGS, selectedTenses: [] }),
      (repository) => repository.saveSettings(DEFAULT_SETTINGS),
      DEFAULT_SETTINGS,
    ],
    ['no format number', 'gvp.format', 'one', addOne, 1],
  ])('%s: it is never overwritten, and can be set aside', async (_, key, text, write, kept) => {
    const { repository, contents } = open({ [key]: text });
    await expect(write(repository)).rejects.toEqual(new DamagedDataError([key]));
    expect(contents()[key]).toBe(text);
    await repository.setAside([key]);
    expect(contents()[key.replace('gvp.', 'gvp.damaged.') + '.1']).toBe(text);
    expect(JSON.parse(contents()[key])).toEqual(kept);
    await expect(write(repository)).resolves.toBeUndefined();
  });

  test('a second damage does not replace the first copy', async () => {
    const { repository, contents } = open({ 'gvp.wordBank': '[', 'gvp.damaged.wordBank.1': '{' });
    await repository.setAside(['gvp.wordBank']);
    expect(contents()).toMatchObject({
      'gvp.damaged.wordBank.1': '{',
      'gvp.damaged.wordBank.2': '[',
    });
  });

  test('Reset removes it and its copies, even on a full store, and no other app’s keys', async () => {
    const { store, repository, contents } = open({
      'gvp.settings': '[',
      'gvp.attempts.1': '[',
      'gvp.damaged.wordBank.1': '{',
      other: 'x',
    });
    store.setItem = () => Promise.reject(new Error('full'));
    await repository.resetAll();
    expect(contents()).toEqual({ other: 'x' });
  });
});

test('a newer format is neither read nor written', async () => {
  const stored = { 'gvp.format': '2', 'gvp.attempts.1': '{"new":true}' };
  const { repository, contents } = open(stored);
  await expect(repository.listAttempts()).rejects.toBeInstanceOf(NewerFormatError);
  await expect(repository.saveSettings(DEFAULT_SETTINGS)).rejects.toBeInstanceOf(NewerFormatError);
  expect(contents()).toEqual(stored);
});

test('an operation that takes over 5 s rejects, and writes nothing afterwards', async () => {
  jest.useFakeTimers();
  const { store, repository, contents } = open({});
  jest
    .spyOn(store, 'getItem')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5001, null)));
  const outcome = repository.addAttempt(attempt('gehen', true)).catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBeInstanceOf(SlowStoreError);
  expect(contents()).toEqual({});
  jest.useRealTimers();
});

test('data stored by release 1.0.0 opens whole', async () => {
  const { repository } = open(released);
  const stored = (key) => JSON.parse(released[key]);
  const answers = await repository.listAttempts();
  expect(answers).toEqual([...stored('gvp.attempts.1'), ...stored('gvp.attempts.2')]);
  expect(await repository.getWordBank()).toEqual(stored('gvp.wordBank'));
  expect(await repository.listQuizResults()).toEqual(stored('gvp.quizResults'));
  expect(await repository.getSettings()).toEqual(stored('gvp.settings'));

  // The fixture names every verb and quiz, so this also keeps their ids from changing.
  expect(stored('gvp.wordBank').filter(({ verbId }) => findVerb(verbId))).toHaveLength(236);
  expect(stored('gvp.quizResults').filter(({ quizId }) => findQuiz(quizId))).toHaveLength(8);
  expect(summarise(answers).total).toBe(520);
  expect(standingOf(summarise(answers), 'abfahren')).toMatchObject({ attempts: 3, score: 67 });
});
