import type { Page } from '@playwright/test';
import { AppDriver } from './app-driver';

export interface SavedAudio {
  durationSeconds: number;
  /** The pitch in the middle of each whole second, to the nearest 5 Hz. */
  pitchesHz: number[];
}

/** The steps of Own Sound import. */
export class ImportDriver {
  constructor(
    private readonly page: Page,
    private readonly app = new AppDriver(page),
  ) {}

  async launchToImport(): Promise<void> {
    await this.app.launchToHome({ pro: '1' });
    await this.page.getByRole('tab', { name: 'My sounds' }).click();
    await this.app.pressButton('Import');
  }

  async chooseFile(name: string, buffer: Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.app.pressButton('Choose a file');
    await (await chooser).setFiles({ name, buffer, mimeType: '' });
  }

  /** Drags the window from the start of a file of `fileSeconds` to `startSeconds`. */
  async dragWindow(startSeconds: number, fileSeconds: number): Promise<void> {
    const slider = this.page.getByRole('slider', { name: 'Part to keep' });
    await slider.hover();
    const { x, y, width, height } = (await slider.boundingBox())!;
    const getX = (seconds: number) =>
      x + (width * (seconds + 15)) / fileSeconds;
    await this.page.mouse.move(getX(0), y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(getX(startSeconds), y + height / 2, {
      steps: 8,
    });
    await this.page.mouse.up();
  }

  /** Drags the fine-tune waveform by `fraction` of its width; a positive one is to the right. */
  async dragDetail(fraction: number): Promise<void> {
    const waveform = this.page.getByTestId('window-detail');
    await waveform.hover();
    const { x, y, width, height } = (await waveform.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * (0.5 + fraction), y + height / 2, {
      steps: 30,
    });
    await this.page.mouse.up();
  }

  async saveSound(): Promise<void> {
    await this.app.pressButton('Save to My sounds');
    await this.page
      .getByText(/^Imported · /)
      .first()
      .waitFor();
  }

  /** Plays the sound named `name` in My sounds, and decodes the file that the player loads. */
  async analyzeSavedSound(name: string): Promise<SavedAudio> {
    await this.app.pressButton(`Play ${name}`);
    return this.page
      .locator('audio')
      .evaluate(async (player: HTMLAudioElement) => {
        const sampleRate = 48_000;
        const bytes = await (await fetch(player.src)).arrayBuffer();
        const audio = await new OfflineAudioContext(
          1,
          1,
          sampleRate,
        ).decodeAudioData(bytes);
        const samples = audio.getChannelData(0);
        const pitchesHz = Array.from(
          { length: Math.floor(audio.duration) },
          (_, second) => {
            const middleHalf = samples.subarray(
              (second + 0.25) * sampleRate,
              (second + 0.75) * sampleRate,
            );
            // In half a second, a tone crosses zero as many times as it has hertz.
            const crossings = middleHalf.filter(
              (sample, index) =>
                index > 0 && sample < 0 !== middleHalf[index - 1] < 0,
            );
            return 5 * Math.round(crossings.length / 5);
          },
        );
        return { durationSeconds: audio.duration, pitchesHz };
      });
  }
}
