import { View } from 'react-native';
import { glossOf } from '../content/english';
import { tenseName, TENSES } from '../content/grammar';
import { findVerb } from '../content/verbs';
import { useProgressActions } from '../storage/ProgressProvider';
import TickRow from './TickRow';
import { toggled } from './toggled';

const example = (tense) => glossOf(findVerb('gehen'), tense, 'wir');

export default function TenseTicks({ ticked, onToast }) {
  const { changeSettings } = useProgressActions();

  function toggle(tense) {
    const next = toggled(ticked, tense);
    if (next.length === 0) onToast({ message: 'At least one tense must stay ticked.' });
    else changeSettings({ selectedTenses: TENSES.filter((each) => next.includes(each)) });
  }

  return (
    <View role="group" aria-label="Tenses">
      {TENSES.map((tense) => (
        <TickRow
          key={tense}
          label={tenseName(tense)}
          detail={`“${example(tense)}”`}
          isTicked={ticked.includes(tense)}
          onToggle={() => toggle(tense)}
        />
      ))}
    </View>
  );
}
