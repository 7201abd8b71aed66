import { writeFile } from "node:fs/promises";
import wavefile from "wavefile";

const SAMPLE_RATE = 22_050;
const SECONDS_BETWEEN_NOTES = 0.12;
const SECONDS_OF_RING = 0.45;

/** Each sound is a few bell notes, in hertz: rising for good news, falling for trouble. */
const SOUNDS = {
  "apps/tablet/assets/sounds/success.wav": [784, 1175],
  "apps/tablet/assets/sounds/trouble.wav": [466, 349],
  "apps/tablet/assets/sounds/arrival.wav": [1047, 1319, 1568],
  "public/referral.wav": [880, 659, 880],
};

function bell(hertz: number, seconds: number): number {
  if (seconds < 0) return 0;
  const phase = 2 * Math.PI * hertz * seconds;
  return Math.min(1, seconds * 200) * Math.exp(-11 * seconds) * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

export async function writeSounds(): Promise<void> {
  for (const [path, notes] of Object.entries(SOUNDS)) {
    const length = Math.round(SAMPLE_RATE * ((notes.length - 1) * SECONDS_BETWEEN_NOTES + SECONDS_OF_RING));
    const samples = Int16Array.from({ length }, (_, index) =>
      notes.reduce(
        (sum, hertz, note) => sum + 18_000 * bell(hertz, index / SAMPLE_RATE - note * SECONDS_BETWEEN_NOTES),
        0,
      ),
    );
    const wave = new wavefile.WaveFile();
    wave.fromScratch(1, SAMPLE_RATE, "16", samples);
    await writeFile(path, wave.toBuffer());
  }
}
