import { verbs } from '../content/verbs';
import { pickWeighted, preferring } from './random';

const WRONG_OPTIONS = 3;

const isMixUp = (verb, other) => verb.mixedUpWith.includes(other.id);
const sharesPrefix = (verb, other) => verb.prefix !== null && verb.prefix === other.prefix;
const sharesTopic = (verb, other) => verb.topicIds.some((id) => other.topicIds.includes(id));

export const isLookAlike = (verb, other) =>
  isMixUp(verb, other) || verb.root === other.root || sharesPrefix(verb, other);

export const isRelated = (verb, other) => sharesTopic(verb, other) || isLookAlike(verb, other);

/**
 * What a meaning betrays of its verb: "to get up" looks separable, "to get dressed" reflexive.
 * Options of one shape keep the card's badges from giving the answer away.
 */
function shapeOf({ english, isModal }) {
  if (isModal) return 'modal';
  if (/ (up|out|off|on|in|down|back|along|away)\b/.test(english)) return 'phrasal';
  return /^to (be|get|have|feel) /.test(english) ? 'state' : 'plain';
}

const shapes = new Map(verbs.map((verb) => [verb, shapeOf(verb)]));
const hasSameShape = (verb, other) => shapes.get(verb) === shapes.get(other);
// How many wrong options must share the shape, on average. There are too few modals for three.
const SAME_SHAPE_OPTIONS = { modal: 2.6, phrasal: 1, state: 1, plain: 0 };

function weightOf(verb, other) {
  const closeness = isMixUp(verb, other) ? 12 : verb.root === other.root ? 5 : 1;
  return closeness * (hasSameShape(verb, other) ? 3 : 1);
}

/** Three verbs whose meanings are tempting, but wrong in every sense of `verb`. */
export function wrongMeaningsFor(verb, { isNew, random }) {
  const maxLookAlikes = isNew ? 1 : 2;
  const fair = verbs.filter(
    (other) =>
      other !== verb &&
      !verb.neverWith.includes(other.id) &&
      // Without the modal badge on the card, a modal's meaning would rule itself out.
      (verb.isModal || !other.isModal || isMixUp(verb, other)),
  );
  const chosen = [];
  while (chosen.length < WRONG_OPTIONS) {
    const hasRoom = chosen.filter((other) => isLookAlike(verb, other)).length < maxLookAlikes;
    let field = fair.filter(
      (other) => !chosen.includes(other) && (hasRoom || !isLookAlike(verb, other)),
    );
    if (chosen.length + random() < SAME_SHAPE_OPTIONS[shapes.get(verb)]) {
      field = preferring(field, (other) => hasSameShape(verb, other));
    }
    field = preferring(field, (other) => isRelated(verb, other));
    // Two synonyms among the options would rule each other out.
    field = preferring(field, (other) => !chosen.some(({ id }) => other.neverWith.includes(id)));
    chosen.push(pickWeighted(field, (other) => weightOf(verb, other), random));
  }
  return chosen;
}
