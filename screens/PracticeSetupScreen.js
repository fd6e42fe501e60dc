import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Announcement from '../components/Announcement';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ChipChoice from '../components/ChipChoice';
import GamePicker from '../components/GamePicker';
import Heading from '../components/Heading';
import PractiseButton from '../components/PractiseButton';
import Screen, { Footer, ScrollingBody } from '../components/Screen';
import TenseTicks from '../components/TenseTicks';
import TickRow from '../components/TickRow';
import { toggled } from '../components/toggled';
import Toast from '../components/Toast';
import WithProgress from '../components/WithProgress';
import { counted } from '../progress/wording';
import { topics } from '../content/verbs';
import infinitive from '../games/infinitive';
import { MIN_POOL_SIZE, poolOf, roundLengthOf, verbSetup } from '../games/setup';
import { scoredStandings } from '../progress/scores';
import { ROUND_LENGTHS } from '../storage/format';
import { useProgressActions } from '../storage/ProgressProvider';
import { colours } from '../theme';

const LENGTH_OPTIONS = ROUND_LENGTHS.map((length) => [length, `${length} items`]);

function PoolNote({ setup }) {
  const pool = `${counted(setup.verbIds.length, 'verb')} in the pool`;
  const note = (text, colour) => (
    <AppText bold centred maxScale={1.4} colour={colour}>
      {text}
    </AppText>
  );
  if (setup.verbIds.length < MIN_POOL_SIZE) {
    const reason = `${pool}, and a round needs ${MIN_POOL_SIZE}. Untick “Tricky verbs only” or add topics.`;
    return <Announcement spoken={reason}>{note(reason, colours.wrongInk)}</Announcement>;
  }
  const length = roundLengthOf(setup);
  return note(
    length < setup.length ? `${pool}, so this round has ${length} items.` : pool,
    colours.navy,
  );
}

function SetupForm({ progress }) {
  const { settings, summary } = progress;
  const { changeSettings } = useProgressActions();
  const [rules, setRules] = useState(infinitive);
  const [trickyOnly, setTrickyOnly] = useState(false);
  const [toast, setToast] = useState(null);
  const hasScores = scoredStandings(summary).length > 0;
  const pool = poolOf(progress, { trickyOnly });

  return (
    <>
      <View style={styles.fill}>
        <ScrollingBody>
          <Heading>Game</Heading>
          <GamePicker chosen={rules} onChoose={setRules} />
          <Heading>Round</Heading>
          <Card>
            <ChipChoice
              label="Round length"
              options={LENGTH_OPTIONS}
              value={settings.roundLength}
              onChange={(roundLength) => changeSettings({ roundLength })}
            />
            <TickRow
              label="Tricky verbs only"
              detail={
                hasScores
                  ? 'Your ten lowest scores'
                  : 'Available once a verb has a score, after three answers'
              }
              isTicked={trickyOnly}
              disabled={!hasScores}
              onToggle={() => setTrickyOnly(!trickyOnly)}
            />
          </Card>
          <Heading>Tenses</Heading>
          <Card>
            {!rules.usesTenses && <AppText>The {rules.title} ignores tenses.</AppText>}
            <TenseTicks ticked={settings.selectedTenses} onToast={setToast} />
          </Card>
          <Heading>Topics</Heading>
          <Card>
            <AppText>Tick none to practise them all.</AppText>
            <View role="group" aria-label="Topics">
              {topics.map(({ id, name }) => (
                <TickRow
                  key={id}
                  label={name}
                  isTicked={settings.selectedTopicIds.includes(id)}
                  onToggle={() =>
                    changeSettings({ selectedTopicIds: toggled(settings.selectedTopicIds, id) })
                  }
                />
              ))}
            </View>
          </Card>
        </ScrollingBody>
        <Toast toast={toast} onChange={setToast} />
      </View>
      <Footer>
        <PoolNote setup={verbSetup(rules.id, pool, settings)} />
        <PractiseButton
          label="Start"
          icon="play"
          game={rules.id}
          verbIds={pool}
          settings={settings}
          disabled={pool.length < MIN_POOL_SIZE}
        />
      </Footer>
    </>
  );
}

export default function PracticeSetupScreen() {
  return (
    <Screen title="Practice Setup">
      <WithProgress>{(progress) => <SetupForm progress={progress} />}</WithProgress>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
