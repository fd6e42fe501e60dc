import { colours } from '../theme';
import AppText from './AppText';

export default function Heading(props) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      size="body"
      bold
      capitals
      colour={colours.navy}
      maxScale={1.6}
      {...props}
    />
  );
}
