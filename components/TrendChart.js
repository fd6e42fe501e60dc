import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortDate } from '../progress/calendar';
import { colours, space } from '../theme';
import AppText from './AppText';

const HEIGHT = 160;
const DOT = 8;
const LINE = 3;
const LEVELS = [100, 50, 0];

const yOf = (score) => HEIGHT * (1 - score / 100);

function Segment({ from, to }) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const placement = {
    width: length,
    left: (from.x + to.x - length) / 2,
    top: (from.y + to.y - LINE) / 2,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
  return <View testID="trend-segment" style={[styles.segment, placement]} />;
}

/** A dot for each day played, joined to the day before. Days without play are gaps. */
export default function TrendChart({ trend, label }) {
  const [width, setWidth] = useState(0);
  const last = trend.length - 1;
  const points = trend.map(({ score }, index) =>
    score === null ? null : { x: (width * index) / last, y: yOf(score) },
  );
  return (
    <View role="img" accessible aria-label={label} style={styles.chart}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {LEVELS.map((level) => (
          <View key={level} style={[styles.level, { top: yOf(level) }]}>
            <AppText size="caption" maxScale={1.2} style={styles.levelLabel}>
              {level}%
            </AppText>
          </View>
        ))}
        {points.map(
          (point, index) =>
            point &&
            points[index - 1] && <Segment key={index} from={points[index - 1]} to={point} />,
        )}
        {points.map(
          (point, index) =>
            point && (
              <View
                key={index}
                testID="trend-dot"
                style={[styles.dot, { left: point.x, top: point.y }]}
              />
            ),
        )}
      </View>
      <View style={styles.days}>
        {[shortDate(trend[0].day), 'Today'].map((day) => (
          <AppText key={day} size="caption" maxScale={1.2}>
            {day}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: space.m, paddingLeft: 48, paddingRight: DOT, gap: space.m },
  plot: { height: HEIGHT },
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colours.gameGround,
  },
  levelLabel: { position: 'absolute', left: -52, top: -8, width: 44, textAlign: 'right' },
  segment: { position: 'absolute', height: LINE, backgroundColor: colours.rust },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    marginTop: -DOT / 2,
    borderRadius: DOT / 2,
    backgroundColor: colours.rust,
  },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
});
