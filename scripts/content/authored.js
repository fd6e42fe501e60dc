import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'yaml';

const read = (name) => parse(readFileSync(`content/authored/${name}`, 'utf8'));

export const readAuthoredVerbs = () => ({
  verbs: read('verbs.yaml'),
  topics: read('topics.yaml'),
  neverTogether: read('never-together.yaml'),
  mixUps: read('mix-ups.yaml'),
});

export const readAuthoredQuizzes = () =>
  readdirSync('content/authored/quizzes')
    .filter((file) => file.endsWith('.yaml'))
    .map((file) => ({ id: basename(file, '.yaml'), ...read(`quizzes/${file}`) }));

export const readPicture = (path) => (existsSync(path) ? readFileSync(path) : null);
