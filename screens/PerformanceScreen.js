import { useState } from 'react';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ChipChoice from '../components/ChipChoice';
import NothingYet from '../components/NothingYet';
import PractiseButton from '../components/PractiseButton';
import ScoredVerbRow from '../components/ScoredVerbRow';
import Screen, { Footer, ScrollingBody } from '../components/Screen';
import Trend from '../components/Trend';
import WithProgress from '../components/WithProgress';
import { strongest, trickiest } from '../progress/scores';

const TABS = [
  ['strongest', 'Strongest'],
  ['trickiest', 'Trickiest'],
  ['trend', 'Trend'],
];

function Tabs({ progress: { summary, settings } }) {
  const rankings = { strongest: strongest(summary), trickiest: trickiest(summary) };
  const hasScores = rankings.trickiest.length > 0;
  const [tab, setTab] = useState(hasScores ? 'strongest' : 'trend');
  return (
    <>
      <ScrollingBody>
        <ChipChoice tabs label="Performance" options={TABS} value={tab} onChange={setTab} />
        {!hasScores && (
          <Card>
            <AppText>
              A verb gets its score after three answers. Keep playing, and your strongest and
              trickiest verbs will appear.
            </AppText>
          </Card>
        )}
        {tab === 'trend' ? (
          <Trend summary={summary} />
        ) : (
          rankings[tab].map((standing) => (
            <ScoredVerbRow key={standing.verbId} standing={standing} />
          ))
        )}
      </ScrollingBody>
      {hasScores && (
        <Footer>
          <PractiseButton
            label="Practise trickiest"
            game="conjugation"
            verbIds={rankings.trickiest.map(({ verbId }) => verbId)}
            settings={settings}
          />
        </Footer>
      )}
    </>
  );
}

export default function PerformanceScreen() {
  return (
    <Screen title="Performance">
      <WithProgress>
        {(progress) =>
          progress.summary.total === 0 ? (
            <ScrollingBody>
              <NothingYet
                icon="trending-up"
                message="Play a game to see your progress."
                progress={progress}
              />
            </ScrollingBody>
          ) : (
            <Tabs progress={progress} />
          )
        }
      </WithProgress>
    </Screen>
  );
}
