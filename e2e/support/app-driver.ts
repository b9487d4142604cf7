import type { Locator, Page } from '@playwright/test';
import type { SwitchName, SwitchValue, SwitchValues } from '../../dev/switches';

/** Covers a countdown, a take at 3× and a software encode on a slow machine. */
const CLIP_TIMEOUT_MS = 120_000;

/** The steps that tests, screenshot scenarios and benchmarks share. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly defaultSwitches: SwitchValues = {},
  ) {}

  /** Makes `soundId` the sound of the day, which otherwise depends on the date. Call it before a launch. */
  async featureSound(soundId: string): Promise<void> {
    await this.page.route('**/manifest', async route => {
      const response = await route.fetch({ headers: {} });
      const date = new Date().toISOString().slice(0, 10);
      const manifest = await response.json();
      await route.fulfill({
        json: { ...manifest, schedule: [{ date, soundId }] },
      });
    });
  }

  async launch(switches: SwitchValues = {}): Promise<void> {
    const query = new URLSearchParams({
      camera: 'performer',
      ...this.defaultSwitches,
      ...switches,
    });
    await this.page.goto(`/?${query}`);
  }

  /** Launches the app for the first time and completes Onboarding. */
  async launchToHome(switches: SwitchValues = {}): Promise<void> {
    await this.launch(switches);
    await this.pressButton('Get started');
  }

  async launchToCamera(switches: SwitchValues = {}): Promise<void> {
    await this.launchToHome(switches);
    await this.pressButton('Dub it');
  }

  /** Changes a switch while the app runs. */
  async setSwitch<Name extends SwitchName>(
    name: Name,
    value: SwitchValue<Name>,
  ): Promise<void> {
    await this.page.evaluate(
      ([switchName, switchValue]) => window.setSwitch(switchName, switchValue),
      [name, value] as const,
    );
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Records the whole sound from Camera, and waits until Result plays the clip. */
  async recordDub(): Promise<void> {
    await this.pressButton('Record');
    await this.waitForClip();
  }

  async waitForClip(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        [...document.querySelectorAll('video')].some(
          video => video.currentTime > 0,
        ),
      undefined,
      { polling: 250, timeout: CLIP_TIMEOUT_MS },
    );
  }

  /** Presses "Save to gallery" and returns the path of the downloaded file. */
  async saveToGallery(): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.pressButton('Save to gallery');
    return (await download).path();
  }
}
