import conjugation from './conjugation';
import gapfill from './gapfill';
import infinitive from './infinitive';
import quiz from './quiz';
import snap from './snap';
import wordwall from './wordwall';

export const VERB_GAMES = [infinitive, conjugation, snap, wordwall, gapfill];

export const rulesOf = (gameId) => [...VERB_GAMES, quiz].find((rules) => rules.id === gameId);
