import { mkdirSync, rmSync } from 'node:fs';
import { buildFonts } from './assets/fonts';
import { buildAppIcons, buildPictures } from './assets/images';
import { buildTones } from './assets/tones';

for (const folder of ['assets/fonts', 'assets/tones', 'assets/pictures']) {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
}
buildTones();
await Promise.all([buildFonts(), buildPictures(), buildAppIcons()]);
