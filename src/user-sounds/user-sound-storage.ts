import type { Services } from '../services/services';
import { defineCollection } from '../storage/stored-collection';
import {
  normalizeName,
  userSoundSchema,
  type UserSound,
  type UserSoundDraft,
} from './user-sound';

// A file is written before its record and deleted after it. An interruption therefore
// leaves at most a file without a record, which the next launch deletes.

export const USER_SOUNDS_DIRECTORY = 'user-sounds';

const collection = defineCollection('user-sounds', userSoundSchema);

type StorageServices = Pick<Services, 'files' | 'storage'>;

function getAudioPath(soundId: string): string {
  return `${USER_SOUNDS_DIRECTORY}/${soundId}.m4a`;
}

function logCleanupError(error: unknown): void {
  console.warn('Failed to delete an unused sound file.', error);
}

async function deleteOrphanedFiles(
  { files }: StorageServices,
  storedIds: string[],
): Promise<void> {
  const storedIdSet = new Set(storedIds);
  for (const fileName of await files.listDirectory(USER_SOUNDS_DIRECTORY)) {
    const [soundId] = fileName.split('.');
    if (!storedIdSet.has(soundId)) {
      await files.deletePath(`${USER_SOUNDS_DIRECTORY}/${fileName}`);
    }
  }
}

/** Returns the readable records, and deletes the files that have no record. */
export async function readUserSounds(
  services: StorageServices,
): Promise<UserSound[]> {
  const { items, storedIds } = await collection.readAll(services.storage);
  await deleteOrphanedFiles(services, storedIds).catch(logCleanupError);
  return items;
}

/** A rejection stores nothing and leaves `temporaryPath` intact, so it can be retried. */
export async function createUserSound(
  { files, storage }: StorageServices,
  { temporaryPath, ...details }: UserSoundDraft,
): Promise<UserSound> {
  const sound: UserSound = {
    ...details,
    name: normalizeName(details.name),
    localPath: getAudioPath(details.id),
    createdAt: new Date().toISOString(),
  };
  try {
    await files.createDirectory(USER_SOUNDS_DIRECTORY);
    await files.copyFile(temporaryPath, sound.localPath);
    await collection.write(storage, sound);
  } catch (error) {
    await files.deletePath(sound.localPath).catch(logCleanupError);
    throw error;
  }
  return sound;
}

export async function renameUserSound(
  { storage }: StorageServices,
  sound: UserSound,
  name: string,
): Promise<UserSound> {
  const renamedSound = { ...sound, name: normalizeName(name) };
  await collection.write(storage, renamedSound);
  return renamedSound;
}

export async function deleteUserSound(
  { files, storage }: StorageServices,
  sound: UserSound,
): Promise<void> {
  await collection.remove(storage, sound.id);
  await files.deletePath(sound.localPath).catch(logCleanupError);
}
