import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, attempts, bankEntry } from '../testing/records';
import { deviceRepository } from './deviceRepository';
import { DEFAULT_SETTINGS } from './format';
import { createMemoryRepository } from './memoryRepository';

const RESULT = {
  id: 'r1',
  quizId: 'modals',
  score: 7,
  total: 10,
  createdAt: '2027-01-06T09:00:00+01:00',
};
const SETTINGS = { ...DEFAULT_SETTINGS, roundLength: 20, selectedTopicIds: ['food'] };

const everything = (repository) =>
  Promise.all([
    repository.listAttempts(),
    repository.listQuizResults(),
    repository.getWordBank(),
    repository.getSettings(),
  ]);

describe.each([
  ['on AsyncStorage', () => AsyncStorage.clear().then(() => deviceRepository)],
  ['in memory', createMemoryRepository],
])('the repository %s', (_, open) => {
  let repository;
  beforeEach(async () => {
    repository = await open();
  });

  test('starts empty', async () => {
    expect(await everything(repository)).toEqual([[], [], [], DEFAULT_SETTINGS]);
  });

  test('keeps attempts in order, also when they are added at once', async () => {
    const answers = attempts('gehen', '+-+--');
    await Promise.all(answers.map(repository.addAttempt));
    expect(await repository.listAttempts()).toEqual(answers);
  });

  test('stores a repeated record once', async () => {
    const answer = attempt('gehen', true);
    for (let time = 0; time < 2; time += 1) {
      await repository.addAttempt(answer);
      await repository.saveQuizResult(RESULT);
    }
    expect(await everything(repository)).toEqual([[answer], [RESULT], [], DEFAULT_SETTINGS]);
  });

  test('keeps a word bank entry’s source, and restores a removed one whole', async () => {
    await repository.addWordBank('sein', 'manual');
    await repository.addWordBank('sein', 'auto');
    const [entry, ...others] = await repository.getWordBank();
    expect([entry, others]).toEqual([
      { verbId: 'sein', source: 'manual', addedAt: expect.any(String) },
      [],
    ]);
    await repository.removeWordBank('sein');
    expect(await repository.getWordBank()).toEqual([]);
    await repository.restoreWordBank(entry);
    expect(await repository.getWordBank()).toEqual([entry]);
  });

  test('sets nothing aside that can be read', async () => {
    await repository.restoreWordBank(bankEntry('sein'));
    await repository.setAside(['gvp.wordBank']);
    expect(await repository.getWordBank()).toEqual([bankEntry('sein')]);
  });

  test('resets all but the settings', async () => {
    await repository.addAttempt(attempt('gehen', true));
    await repository.saveQuizResult(RESULT);
    await repository.addWordBank('gehen', 'auto');
    await repository.saveSettings(SETTINGS);
    await repository.resetAll();
    expect(await everything(repository)).toEqual([[], [], [], SETTINGS]);
  });
});
