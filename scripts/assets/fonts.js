import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const MONTSERRAT = 'node_modules/@expo-google-fonts/montserrat';
const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const TEXT_CHARACTERS = `${ASCII}\u00a0ÄÖÜäöüßẞé©·–—‘’“”„…→`;

const ICONS = `arrow-back book bookmark bookmark-outline checkmark checkmark-circle chevron-down
  chevron-forward chevron-up close close-circle game-controller help options-outline play school
  search settings star star-outline stats-chart trash trash-outline trending-up volume-high
  volume-mute warning`.split(/\s+/);

async function subset(source, characters, name) {
  const font = await subsetFont(readFileSync(source), characters, { targetFormat: 'sfnt' });
  writeFileSync(`assets/fonts/${name}.ttf`, font);
}

export async function buildFonts() {
  for (const [weight, name] of [
    ['500Medium', 'Montserrat-Medium'],
    ['700Bold', 'Montserrat-Bold'],
  ]) {
    await subset(`${MONTSERRAT}/${weight}/Montserrat_${weight}.ttf`, TEXT_CHARACTERS, name);
  }

  const allGlyphs = JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, 'utf8'));
  const glyphs = Object.fromEntries(ICONS.map((name) => [name, allGlyphs[name]]));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  await subset(`${IONICONS}/Fonts/Ionicons.ttf`, characters, 'Ionicons');
  writeFileSync('assets/fonts/Ionicons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}
