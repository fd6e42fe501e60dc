import bank from './built/verbs.json';

export const { verbs, topics } = bank;

const verbsById = new Map(verbs.map((verb) => [verb.id, verb]));

export const findVerb = (id) => verbsById.get(id);

export const topicNames = (topicIds) =>
  topics.filter((topic) => topicIds.includes(topic.id)).map((topic) => topic.name);

/** No topics means all of them. */
export const isInTopics = (verb, topicIds) =>
  topicIds.length === 0 || verb.topicIds.some((id) => topicIds.includes(id));

/** Dictionary order: "sich freuen" stands under F. The content build sorts the bank. */
const positions = new Map(verbs.map((verb, position) => [verb.id, position]));
export const compareAlphabetically = (idA, idB) => positions.get(idA) - positions.get(idB);

const BADGES = {
  separablePrefix: 'separable',
  isReflexive: 'reflexive',
  isModal: 'modal',
  stemChanging: 'stem-changing',
  irregular: 'irregular',
};

export const badgesOf = (verb) =>
  Object.keys(BADGES)
    .filter((field) => verb[field])
    .map((field) => BADGES[field]);

export const withoutSich = (infinitive) => infinitive.replace(/^sich /, '');
