import { StyleSheet, Text } from 'react-native';
import { browserTextScale, inGerman } from '../device/browser';
import { colours, fonts, fontSizes, maxTextScale } from '../theme';

/** `maxScale` caps the system's text size; an `exactSize` has it worked in already. */
export default function AppText({
  size = 'small',
  exactSize,
  colour = colours.text,
  maxScale = maxTextScale,
  bold,
  centred,
  capitals,
  german,
  style,
  ...props
}) {
  const fontSize = exactSize ?? fontSizes[size] * Math.min(browserTextScale, maxScale);
  return (
    <Text
      allowFontScaling={!exactSize}
      maxFontSizeMultiplier={maxScale}
      style={[
        bold ? styles.bold : styles.medium,
        { fontSize, color: colour },
        centred && styles.centred,
        capitals && styles.capitals,
        style,
      ]}
      {...(german && inGerman)}
      {...props}
    />
  );
}

/** A stretch inside an AppText, which keeps its size. */
export function Span({ bold, german, colour, children }) {
  return (
    <Text style={[bold && styles.bold, colour && { color: colour }]} {...(german && inGerman)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  medium: { fontFamily: fonts.medium },
  bold: { fontFamily: fonts.bold },
  centred: { textAlign: 'center' },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.3 },
});
