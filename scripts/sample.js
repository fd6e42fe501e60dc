import { parseArgs } from 'node:util';
import seedrandom from 'seedrandom';
import { TENSES } from '../content/grammar';
import { verbs } from '../content/verbs';
import { VERB_GAMES } from '../games/catalogue';
import { startRound } from '../games/round';
import { verbSetup } from '../games/setup';
import { summarise } from '../progress/summary';

const { values } = parseArgs({
  options: {
    game: { type: 'string', default: 'infinitive' },
    rounds: { type: 'string', default: '1' },
    seed: { type: 'string', default: '1' },
    tenses: { type: 'string', default: TENSES.join(',') },
  },
});
const games = VERB_GAMES.map((rules) => rules.id);
const selectedTenses = values.tenses.split(',');

if (
  !games.includes(values.game) ||
  !/^\d+$/.test(values.rounds) ||
  selectedTenses.some((tense) => !TENSES.includes(tense))
) {
  console.error(`Usage: --game ${games.join('|')} --rounds N --seed S [--tenses ${TENSES}]`);
  process.exit(2);
}

const random = seedrandom(values.seed);
const verbIds = verbs.map((verb) => verb.id);
const setup = verbSetup(values.game, verbIds, { selectedTenses, roundLength: 10 });
for (let round = 0; round < Number(values.rounds); round += 1) {
  const { items } = startRound(setup, summarise([]), random);
  console.log(JSON.stringify(items.map(({ subject, ...item }) => ({ ...subject, ...item }))));
}
