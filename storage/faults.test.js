import seedrandom from 'seedrandom';
import { pickOne } from '../games/random';
import { createFakeStore } from '../testing/fakeStore';
import { attempt, bankEntry } from '../testing/records';
import { createRepository } from './repository';

// Small pages, so that every run crosses several page ends.
jest.mock('./format', () => ({ ...jest.requireActual('./format'), PAGE_SIZE: 3 }));

const VERBS = ['gehen', 'sein', 'haben'];
const never = () => new Promise(() => {});

/** One launch of the app on `disk`, through a store whose calls go wrong in every way. */
function launch(disk, random) {
  const app = { isCalm: false, isDead: false, lateWrites: [] };
  const FAULTS = [
    () => Promise.reject(new Error('failed')),
    (land) => land().then(() => Promise.reject(new Error('landed, but reported as failed'))),
    never,
    (land) => new Promise((resolve) => app.lateWrites.push(() => resolve(land()))),
    () => never((app.isDead = true)),
  ];
  const unreliable =
    (method, faultRate) =>
    (...args) => {
      if (app.isDead) return never();
      const land = () => disk[method](...args);
      return !app.isCalm && random() < faultRate ? pickOne(FAULTS, random)(land) : land();
    };
  app.repository = createRepository({
    getAllKeys: unreliable('getAllKeys', 0.03),
    getItem: unreliable('getItem', 0.03),
    setItem: unreliable('setItem', 0.25),
    removeItem: unreliable('removeItem', 0.15),
  });
  return app;
}

async function drain() {
  for (let turn = 0; turn < 150; turn += 1) await null;
}

async function succeeds(operation) {
  const outcome = operation.then(
    () => true,
    () => false,
  );
  await drain();
  jest.advanceTimersByTime(5000);
  return outcome;
}

async function run(seed) {
  const random = seedrandom(seed);
  const disk = createFakeStore();
  let app = launch(disk, random);
  // What the app has been told is saved. A verb is left out of `inBank` while that is unknown.
  let acknowledged = [];
  let inBank = {};
  const given = [];
  let erased = 0;

  /** Retries as a learner would. False if the app was closed first. */
  async function perform(operation) {
    while (!(await succeeds(operation(app.repository)))) {
      if (app.isDead || random() < 0.2) {
        app = launch(disk, random);
        return false;
      }
    }
    return true;
  }

  const STEPS = {
    async answer() {
      const answer = attempt(pickOne(VERBS, random), true);
      given.push(answer.id);
      if (await perform((repository) => repository.addAttempt(answer)))
        acknowledged.push(answer.id);
    },
    async changeBank() {
      const [verbId, adds] = [pickOne(VERBS, random), random() < 0.5];
      const change = (repository) =>
        adds ? repository.restoreWordBank(bankEntry(verbId)) : repository.removeWordBank(verbId);
      delete inBank[verbId];
      if (await perform(change)) inBank[verbId] = adds;
    },
    async reset() {
      // An interrupted reset is asked for again after the restart.
      while (!(await perform((repository) => repository.resetAll())));
      [acknowledged, erased] = [[], given.length];
      inBank = Object.fromEntries(VERBS.map((verbId) => [verbId, false]));
    },
    restart() {
      app = launch(disk, random);
    },
    // Out of order, on top of whatever has been written since.
    async landLateWrites() {
      app.isCalm = true;
      for (const land of app.lateWrites.splice(0)) await drain(land());
      app.isCalm = false;
    },
  };
  const MIX = [
    ...Array(8).fill('answer'),
    'changeBank',
    'changeBank',
    'landLateWrites',
    'landLateWrites',
    'restart',
    'reset',
  ];

  for (let step = 0; step < 30; step += 1) {
    await STEPS[pickOne(MIX, random)]();
    const reopened = createRepository(disk);
    const ids = (await reopened.listAttempts()).map(({ id }) => id);
    const bank = (await reopened.getWordBank()).map(({ verbId }) => verbId);
    const faults = {
      lost: String(ids.filter((id) => acknowledged.includes(id))) !== String(acknowledged),
      doubled: new Set(ids).size !== ids.length,
      revived: ids.some((id) => given.indexOf(id) < erased),
      wrongBank: Object.entries(inBank).some(([verbId, isIn]) => bank.includes(verbId) !== isIn),
    };
    if (Object.values(faults).some(Boolean)) return { seed, step, ...faults };
  }
  return null;
}

test('1,000 runs over a failing store lose no acknowledged answer and double none', async () => {
  jest.useFakeTimers();
  const failures = [];
  for (let seed = 0; seed < 1000; seed += 1) failures.push(await run(seed));
  expect(failures.filter(Boolean)).toEqual([]);
});
