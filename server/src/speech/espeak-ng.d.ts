declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakEvent {
    type: string;
    /** Milliseconds from the start of the utterance. */
    audio_position: number;
    /** For a `phoneme` event, its IPA name, which is empty for a pause. */
    id?: string;
  }

  export interface EspeakWorker {
    get_samplerate(): number;
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    set_pitch(pitch: number): void;
    set_range(range: number): void;
    synthesize(
      text: string,
      onChunk: (samples: Int16Array, events: EspeakEvent[]) => void,
    ): void;
  }

  export default function createEspeak(): Promise<{
    eSpeakNGWorker: new () => EspeakWorker;
  }>;
}
