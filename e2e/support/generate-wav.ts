const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 3;
const HEADER_SIZE = 44;

/**
 * Returns a 24-bit mono WAV file whose pitch tells the time: second `n` is a tone of
 * `200 + 5 * n` Hz. Its loudness varies like a song's.
 */
export function generateWav(durationSeconds: number): Buffer {
  const sampleCount = durationSeconds * SAMPLE_RATE;
  const wav = Buffer.alloc(HEADER_SIZE + sampleCount * BYTES_PER_SAMPLE);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_SIZE, 40);
  for (let index = 0; index < sampleCount; index++) {
    const time = index / SAMPLE_RATE;
    const frequency = 200 + 5 * Math.floor(time);
    const amplitude =
      0.05 +
      Math.abs(
        0.4 * Math.sin(time * 0.19) +
          0.2 * Math.sin(time * 0.83) +
          0.25 * Math.sin(time * 3.7),
      );
    const sample = amplitude * Math.sin(2 * Math.PI * frequency * time);
    wav.writeIntLE(
      Math.round(sample * 2 ** 23),
      HEADER_SIZE + index * BYTES_PER_SAMPLE,
      BYTES_PER_SAMPLE,
    );
  }
  return wav;
}
