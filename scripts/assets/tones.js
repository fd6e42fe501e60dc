import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 16_000;
const VOLUME = 0.35 * 2 ** 15;

// [hertz, seconds]: a rising fourth for right, a soft falling third for wrong.
const TONES = {
  right: [
    [784, 0.08],
    [1047, 0.18],
  ],
  wrong: [
    [392, 0.1],
    [311, 0.2],
  ],
};

function note([hertz, seconds]) {
  const length = Math.round(seconds * SAMPLE_RATE);
  return Array.from({ length }, (_, index) => {
    // Fading in and out keeps the speaker from clicking.
    const envelope = Math.min(1, index / 80) * (1 - index / length) ** 2;
    return Math.round(VOLUME * envelope * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE));
  });
}

export function buildTones() {
  const inline = {};
  for (const [name, notes] of Object.entries(TONES)) {
    const wave = new WaveFile();
    wave.fromScratch(1, SAMPLE_RATE, '16', notes.flatMap(note));
    writeFileSync(`assets/tones/${name}.wav`, wave.toBuffer());
    inline[name] = wave.toDataURI();
  }
  writeFileSync('assets/tones/inline.json', `${JSON.stringify(inline, null, 2)}\n`);
}
