import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import Dialog from '../components/Dialog';
import Heading from '../components/Heading';
import ProgressTrouble from '../components/ProgressTrouble';
import Screen, { ScrollingBody } from '../components/Screen';
import TenseTicks from '../components/TenseTicks';
import TickRow from '../components/TickRow';
import Toast from '../components/Toast';
import { useProgress, useProgressActions } from '../storage/ProgressProvider';

const CREDITS = [
  'Font: Montserrat, © The Montserrat Project Authors, SIL Open Font License 1.1.',
  'Icons: Ionicons, © Ionic, MIT License.',
  'Pictures: Fluent Emoji, © Microsoft Corporation, MIT License.',
];

function Preferences({ settings, onToast }) {
  const { changeSettings } = useProgressActions();
  const tick = (name) => ({
    isTicked: settings[name],
    onToggle: () => changeSettings({ [name]: !settings[name] }),
  });
  return (
    <>
      <Heading>Default tenses</Heading>
      <Card>
        <TenseTicks ticked={settings.selectedTenses} onToast={onToast} />
      </Card>
      <Heading>While playing</Heading>
      <Card>
        <TickRow
          label="Auto-add to Word Bank"
          detail="Save every verb you answer"
          {...tick('autoAddWordBank')}
        />
        <TickRow
          label="Sound"
          detail="A chime and a light buzz after each answer"
          {...tick('soundOn')}
        />
      </Card>
    </>
  );
}

export default function SettingsScreen() {
  const { progress, failure, isReady } = useProgress();
  const { reset } = useProgressActions();
  const [isConfirming, setConfirming] = useState(false);
  const [toast, setToast] = useState(null);

  async function resetProgress() {
    setConfirming(false);
    const isDone = await reset();
    setToast({
      message: isDone ? 'Your progress has been reset.' : 'The reset did not finish. Tap Retry.',
    });
  }

  return (
    <Screen title="Settings">
      <View style={styles.fill}>
        <ScrollingBody>
          {isReady ? (
            <Preferences settings={progress.settings} onToast={setToast} />
          ) : (
            <ProgressTrouble failure={failure} />
          )}
          <Heading>Your progress</Heading>
          <Card>
            <AppText>It is stored on this device only. The app collects no data.</AppText>
            <Button look="danger" label="Reset progress" onPress={() => setConfirming(true)} />
          </Card>
          <Heading>Credits</Heading>
          <Card>
            {CREDITS.map((credit) => (
              <AppText key={credit} size="caption">
                {credit}
              </AppText>
            ))}
          </Card>
        </ScrollingBody>
        <Toast toast={toast} onChange={setToast} />
      </View>
      {isConfirming && (
        <Dialog
          title="Reset progress?"
          message="This deletes all your answers, scores, quiz results and your Word Bank. It cannot be undone. Your settings stay."
          closeLabel="Cancel"
          onClose={() => setConfirming(false)}
          confirm={{ label: 'Reset', onPress: resetProgress }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
