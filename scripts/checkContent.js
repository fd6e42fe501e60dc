import { readFileSync } from 'node:fs';
import { compileContent, reportProblems } from './content/compile';

const { files, problems } = compileContent();
const stale = Object.keys(files).filter((path) => readFileSync(path, 'utf8') !== files[path]);
reportProblems([...problems, ...stale.map((path) => `${path}: stale, run npm run content:build`)]);
