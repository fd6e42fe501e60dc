import { useRoom } from '../device/accessibility';
import { colours, fontSizes, space } from '../theme';
import AppText from './AppText';
import { fittingSize } from './fittingSize';

const MAX_SCALE = 1.5;

/** Large German text on a card, shrunk where a word would break. */
export default function Headword({ size = 'prompt', children, ...props }) {
  const { width, textScale } = useRoom();
  const wanted = fontSizes[size] * Math.min(textScale, MAX_SCALE);
  const points = fittingSize(children, wanted, width - 4 * space.m);
  return (
    <AppText german bold centred exactSize={points} colour={colours.night} {...props}>
      {children}
    </AppText>
  );
}
