import type { Page } from '@playwright/test';
import { encodeRecord } from '../../src/storage/record-format';
import type { UserSound } from '../../src/user-sounds/user-sound';

/** Stores the records of `sounds`, without their audio. Call it before a launch. */
export async function seedUserSounds(
  page: Page,
  sounds: UserSound[],
): Promise<void> {
  await page.addInitScript(
    records =>
      records.forEach(([key, text]) => localStorage.setItem(key, text)),
    sounds.map(sound => [`app:user-sounds/${sound.id}`, encodeRecord(sound)]),
  );
}
