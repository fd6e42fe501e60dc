import { act, fireEvent, render, screen } from '@testing-library/react-native';
import seedrandom from 'seedrandom';
import App from '../App';
import { createMemoryRepository } from '../storage/memoryRepository';
import { verbNamed } from './cells';

// Drives the phone build of the app, with fake timers and a seeded draw.

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch(repository = createMemoryRepository()) {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockImplementation(seedrandom('phone'));
  render(<App repository={repository} />);
  await wait(50);
  return repository;
}

export async function tap(element, thenWait = 50) {
  fireEvent.press(element);
  await wait(thenWait);
}

export const tapButton = (name) => tap(screen.getByRole('button', { name }), 700);
export const startQuiz = () => tap(screen.getByTestId('quick-start'), 700);
export const promptedVerb = () => verbNamed(screen.getByTestId('prompt').props.children);

export function optionThatIs(right) {
  const rightOption = screen.getByRole('button', { name: promptedVerb().english });
  return screen.getAllByTestId(/^option-/).find((option) => (option === rightOption) === right);
}

export const answer = (right) => tap(optionThatIs(right));

export async function next() {
  await tap(screen.getByTestId('next'), 0);
  await wait(250);
}

export async function playRound(pattern) {
  for (const mark of pattern) {
    await answer(mark === '+');
    await next();
  }
  await wait(700);
}
