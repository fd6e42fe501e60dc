import { onDeviceGermanVoice } from './voice';

const voice = (identifier, language, localService) => ({ identifier, language, localService });

test.each([
  ['web', [voice('cloud', 'de-DE', false), voice('Anna', 'de-DE', true)], 'Anna'],
  ['web', [voice('cloud', 'de-DE', false), voice('Daniel', 'en-GB', true)], undefined],
  [
    'android',
    [voice('de-de-x-deb-network', 'de-DE'), voice('de-de-x-deb-local', 'de-DE')],
    'de-de-x-deb-local',
  ],
  ['android', [voice('de-DE-language', 'de-DE')], undefined],
  ['ios', [voice('Swiss', 'de-CH'), voice('Anna', 'de-DE')], 'Anna'],
])('on %s only an on-device German voice is taken', (platform, voices, expected) => {
  expect(onDeviceGermanVoice(voices, platform)?.identifier).toBe(expected);
});
