import { describe, expect, it } from 'vitest';
import speakTurns from '../../dev/lazy-speech-worker.js';
import { createTurn } from '../speech/synthesize-line.js';

describe('the speech task', () => {
  it('refuses numbers that take more than 200 s to say', async () => {
    const turn = createTurn('777777777 '.repeat(10), { language: 'de' });

    const result = await speakTurns({
      turns: Array(6).fill(turn),
      latestStartTime: Infinity,
    });

    expect(result).toMatchObject({ code: 'speech_too_long' });
  });
});
