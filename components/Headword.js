import { useRoom } from '../device/accessibility';
import { colours, fontSizes, maxContentWidth } from '../theme';
import AppText from './AppText';

const MARGINS = 56;
const LETTER_WIDTH_PER_POINT = 0.64;

/** Large German text that shrinks until its longest word fits the card unbroken. */
export default function Headword({ size = 'prompt', children, ...props }) {
  const { width, textScale } = useRoom();
  const longest = Math.max(...children.split(' ').map((word) => word.length));
  const fitting = (Math.min(width, maxContentWidth) - MARGINS) / (longest * LETTER_WIDTH_PER_POINT);
  const points = Math.min(fontSizes[size] * textScale, fitting);
  return (
    <AppText german bold centred size={points} maxScale={1} colour={colours.night} {...props}>
      {children}
    </AppText>
  );
}
