import emoji from '@iconify-json/fluent-emoji-flat/icons.json';
import sharp from 'sharp';
import { colours } from '../../theme';
import { readAuthoredQuizzes } from '../content/authored';

const PICTURE_SIZE = 320;

const render = (body, { box, size }, path) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
        viewBox="${box}">${body}</svg>`,
    ),
  )
    .png({ palette: true, colours: 32, dither: 0 })
    .toFile(path);

export async function buildPictures() {
  const names = readAuthoredQuizzes().flatMap((quiz) =>
    quiz.questions.flatMap((question) => question.picture ?? []),
  );
  for (const name of names) {
    const frame = { box: `0 0 ${emoji.width} ${emoji.height}`, size: PICTURE_SIZE };
    await render(emoji.icons[name].body, frame, `assets/pictures/${name}.png`);
  }
}

// A prompt card with a V under an umlaut's dots.
const MARK = `
  <rect x="24" y="20" width="56" height="64" rx="7" fill="${colours.header}"
    transform="rotate(9 52 52)"/>
  <rect x="21" y="17" width="56" height="64" rx="7" fill="${colours.paper}"/>
  <path d="M36 44 49 69 62 44" fill="none" stroke="${colours.button}" stroke-width="9"
    stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="41" cy="30" r="4.6" fill="${colours.rust}"/>
  <circle cx="57" cy="30" r="4.6" fill="${colours.rust}"/>`;

export async function buildAppIcons() {
  const onNavy = `<rect width="100" height="100" fill="${colours.navy}"/>${MARK}`;
  await render(onNavy, { box: '0 0 100 100', size: 1024 }, 'assets/icon.png');
  // Android masks the outer third of an adaptive icon and of the splash image.
  await render(MARK, { box: '-25 -25 150 150', size: 1024 }, 'assets/mark.png');
}
