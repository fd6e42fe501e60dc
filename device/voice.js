import { useQuery } from '@tanstack/react-query';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// A network voice would send the word to a server. Android tells only by the voice's name.
const IS_ON_DEVICE = {
  web: (voice) => voice.localService,
  android: (voice) => voice.identifier.endsWith('-local'),
  ios: () => true,
};

export function onDeviceGermanVoice(voices, platform) {
  const german = voices.filter(
    (voice) => /^deu?([-_]|$)/i.test(voice.language) && IS_ON_DEVICE[platform](voice),
  );
  return german.find((voice) => /[-_]DEU?$/.test(voice.language)) ?? german[0] ?? null;
}

const voiceQuery = {
  queryKey: ['voice'],
  queryFn: async () => onDeviceGermanVoice(await Speech.getAvailableVoicesAsync(), Platform.OS),
};

/** A function that says German text aloud, or null where the device has no voice for it. */
export function useGermanVoice() {
  const { data: voice } = useQuery(voiceQuery);
  if (!voice) return null;
  return async (text) => {
    await Speech.stop();
    Speech.speak(text, {
      voice: voice.identifier,
      language: voice.language,
      rate: 0.9,
      // On iOS the chimes' audio session obeys the silent switch; a word that was asked for should not.
      useApplicationAudioSession: false,
    });
  };
}
