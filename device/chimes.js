import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { tones } from './tones';

let players;

// Made once and kept, so that rounds leave no players behind.
async function createPlayers() {
  // A chime should neither stop the learner's music nor override the silent switch.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  return {
    right: createAudioPlayer(tones.right),
    wrong: createAudioPlayer(tones.wrong),
  };
}

const loadPlayers = () => (players ??= createPlayers());

async function chime(name) {
  const player = (await loadPlayers())[name];
  await player.seekTo(0);
  player.play();
}

// allSettled: the quiz goes on whether or not the device can sound or buzz.

export const prepareChimes = () => Promise.allSettled([loadPlayers()]);

export const signalVerdict = (correct) =>
  Promise.allSettled([chime(correct ? 'right' : 'wrong'), impactAsync(ImpactFeedbackStyle.Light)]);
