import { shortDate } from '../progress/calendar';
import { TREND_DAYS, trendOf } from '../progress/trend';
import AppText, { Span } from './AppText';
import Card from './Card';
import Heading from './Heading';
import TrendChart from './TrendChart';
import { counted } from '../progress/wording';

export default function Trend({ summary }) {
  const trend = trendOf(summary, new Date());
  const played = trend.filter(({ total }) => total > 0).reverse();
  const overview = `You played on ${played.length} of the last ${TREND_DAYS} days.`;
  return (
    <Card>
      <Heading>Answers right per day</Heading>
      <TrendChart trend={trend} label={`Line chart. ${overview} Each day is listed below.`} />
      <AppText bold>{overview}</AppText>
      {played.map(({ day, score, total }) => (
        <AppText key={day}>
          {shortDate(day)}: <Span bold>{score}%</Span> of {counted(total, 'answer')}
        </AppText>
      ))}
    </Card>
  );
}
