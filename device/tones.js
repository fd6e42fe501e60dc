export const tones = {
  right: require('../assets/tones/right.wav'),
  wrong: require('../assets/tones/wrong.wav'),
};
