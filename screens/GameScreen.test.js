import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import * as Speech from 'expo-speech';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { SlowStoreError } from '../storage/errors';
import {
  answer,
  launch,
  next,
  optionThatIs,
  playRound,
  promptedVerb,
  startQuiz,
  tap,
  tapButton,
  wait,
} from '../testing/phone';

const isOnItem = (number) => expect(screen.getByText(`${number} of 10`)).toBeVisible();

async function inQuiz() {
  const repository = await launch();
  await startQuiz();
  return repository;
}

beforeEach(() => impactAsync.mockReset());

describe('moving on', () => {
  test.each([
    [true, 800],
    [false, 6000],
  ])('after an answer that is right: %s, it takes %i ms', async (right, delay) => {
    await inQuiz();
    await answer(right);
    await wait(delay - 100);
    isOnItem(1);
    await wait(200);
    isOnItem(2);
  });

  test('touching the correction holds it until Next', async () => {
    await inQuiz();
    await answer(false);
    fireEvent(screen.getByTestId('verdict'), 'touchStart');
    await wait(60_000);
    isOnItem(1);
    await next();
    isOnItem(2);
  });

  test('an open dialog holds it', async () => {
    await inQuiz();
    await answer(false);
    await tapButton('Help');
    await wait(60_000);
    await tapButton('Got it');
    isOnItem(1);
    await wait(6000);
    isOnItem(2);
  });

  test('the background holds it and keeps the round', async () => {
    AppState.addEventListener.mockClear();
    await inQuiz();
    const become = (state) =>
      act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
    await answer(true);
    become('background');
    await wait(60_000);
    become('active');
    isOnItem(1);
    await wait(900);
    isOnItem(2);
  });

  test('a screen reader holds it, and hears the verdict', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await inQuiz();
    const { infinitive, english } = promptedVerb();
    await answer(true);
    await wait(60_000);
    isOnItem(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Right! ${infinitive} means “${english}”.`,
    );
  });
});

test('taps in the first 200 ms are ignored and do not prolong the guard', async () => {
  const repository = await inQuiz();
  await answer(true);
  await tap(screen.getByTestId('next'), 100);
  await tap(optionThatIs(true), 90);
  await tap(optionThatIs(true), 20);
  expect(screen.queryByTestId('verdict')).toBeNull();
  await answer(true);
  expect(await repository.listAttempts()).toHaveLength(2);
});

test('two taps before one render give one attempt', async () => {
  const repository = await inQuiz();
  const [verb, wrong, right] = [promptedVerb(), optionThatIs(false), optionThatIs(true)];
  act(() => [wrong, right].forEach((option) => fireEvent.press(option)));
  await wait(50);
  expect(await repository.listAttempts()).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      verbId: verb.id,
      game: 'infinitive',
      tense: null,
      correct: false,
      errors: 1,
      createdAt: expect.stringMatching(/T\d\d:\d\d:\d\d[+-]\d\d:\d\d$/),
    },
  ]);
});

test('Retry saves once an answer whose slow write had landed after all', async () => {
  const repository = await inQuiz();
  const { addAttempt } = repository;
  jest.spyOn(repository, 'addAttempt').mockImplementationOnce(async (attempt) => {
    await addAttempt(attempt);
    throw new SlowStoreError();
  });
  await answer(true);
  await wait(60_000);
  expect(screen.getByText('Progress could not be loaded')).toBeVisible();
  await tap(screen.getByRole('button', { name: 'Retry' }));
  isOnItem(1);
  expect(await repository.listAttempts()).toHaveLength(1);
  expect(await repository.getWordBank()).toHaveLength(1);
});

test('the back key asks before quitting', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await inQuiz();
  act(() => void listen.mock.calls.at(-1)[1]());
  await tapButton('Keep playing');
  isOnItem(1);
  await tapButton('Quit round');
  await tapButton('Quit');
  expect(screen.getByTestId('quick-start')).toBeVisible();
});

describe('sound', () => {
  test('muting silences the chime and the haptic, and is remembered', async () => {
    const repository = await inQuiz();
    await answer(true);
    const [{ value: rightChime }] = createAudioPlayer.mock.results;
    const chimes = rightChime.play.mock.calls.length;
    expect(chimes).toBeGreaterThan(0);
    await next();
    await tapButton('Mute sound');
    await answer(true);
    expect(rightChime.play).toHaveBeenCalledTimes(chimes);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(await repository.getSettings()).toMatchObject({ soundOn: false });
  });

  test('a failing speaker or motor holds nothing up', async () => {
    const repository = await inQuiz();
    impactAsync.mockRejectedValue(new Error('no motor'));
    createAudioPlayer.mock.results[0].value.seekTo.mockRejectedValueOnce(new Error('no speaker'));
    await playRound('++');
    isOnItem(3);
    expect(await repository.listAttempts()).toHaveLength(2);
  });

  test('the speaker is hidden without a German voice', async () => {
    await inQuiz();
    expect(screen.queryByRole('button', { name: 'Say the verb' })).toBeNull();
  });

  test('the speaker says the verb', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([
      { identifier: 'Anna', language: 'de-DE' },
    ]);
    await inQuiz();
    await tapButton('Say the verb');
    expect(Speech.speak).toHaveBeenCalledWith(
      promptedVerb().infinitive,
      expect.objectContaining({ voice: 'Anna' }),
    );
  });
});
