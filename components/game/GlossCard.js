import { StyleSheet } from 'react-native';
import { tenseName } from '../../content/grammar';
import { colours } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';

/** The English to be put into German, under its tense. */
export default function GlossCard({ tense, english, size = 'sentence', children }) {
  return (
    <Card>
      <Badge testID="tense" style={styles.tense}>
        {tenseName(tense)}
      </Badge>
      <AppText testID="prompt" size={size} bold centred colour={colours.night} maxScale={1.4}>
        {english}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ tense: { alignSelf: 'center' } });
