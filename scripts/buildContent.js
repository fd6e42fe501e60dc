import { writeFileSync } from 'node:fs';
import { compileContent, reportProblems } from './content/compile';

const { files, problems } = compileContent();
for (const [path, json] of Object.entries(files)) writeFileSync(path, json);
reportProblems(problems);
