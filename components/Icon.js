import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../assets/fonts/Ionicons.json';
import { fontFiles } from '../device/fontFiles';
import { colours, fonts } from '../theme';

// Only the glyphs listed in scripts/assets/fonts.js are in the font.
const Ionicon = createIconSet(glyphs, fonts.icons, fontFiles[fonts.icons]);

export default function Icon({ name, size = 22, colour = colours.navy, style }) {
  return <Ionicon aria-hidden name={name} size={size} color={colour} style={style} />;
}
