import { StyleSheet, View } from 'react-native';
import { verbs } from '../content/verbs';
import { useRoom } from '../device/accessibility';
import { percent } from '../progress/scores';
import { colours, row, space, wrappingRow } from '../theme';
import AppText from './AppText';
import Badge from './Badge';
import Card from './Card';
import Icon from './Icon';
import { scoreText } from '../progress/wording';

export default function HomeSummary({ summary }) {
  const { hasLargeText } = useRoom();
  const figures = {
    'Verbs met': `${Object.keys(summary.verbs).length} / ${verbs.length}`,
    'Answers right': scoreText(percent(summary.right, summary.total)),
    'Days practised': Object.keys(summary.days).length,
  };
  return (
    <Card testID="summary" style={styles.card}>
      {!hasLargeText && <Icon name="stats-chart" size={48} colour={colours.white} />}
      <View style={styles.figures}>
        {Object.entries(figures).map(([label, figure]) => (
          <View key={label} accessible style={styles.figure}>
            <AppText size="caption" bold capitals colour={colours.white}>
              {label}
            </AppText>
            <Badge white style={styles.value}>
              {figure}
            </Badge>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...row, backgroundColor: colours.rust, paddingLeft: space.l },
  figures: { flex: 1, gap: 6 },
  figure: { ...wrappingRow, justifyContent: 'flex-end', rowGap: 2 },
  value: { minWidth: 82 },
});
